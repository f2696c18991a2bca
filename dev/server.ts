import { createServer as createHttpServer } from 'node:http';
import { resolve } from 'node:path';
import { createDevDatabase } from './devDatabase';
import { DEFAULT_DEV_PORT } from './devProtocol';
import { startDevServer } from './startDevServer';

async function startPreview(): Promise<void> {
  const databaseUrl = await createDevDatabase();
  const httpServer = createHttpServer();
  // Vite is an ES module, and React Native's tooling needs the root package to be CommonJS.
  const { createServer: createViteServer } = await import('vite');
  const vite = await createViteServer({
    configFile: 'dev/preview/vite.config.mts',
    server: { middlewareMode: true, hmr: { server: httpServer } },
  });
  const { url } = await startDevServer({
    httpServer,
    host: process.env.DEV_HOST,
    port: Number(process.env.PORT ?? DEFAULT_DEV_PORT),
    databaseUrl,
    imageDirectory: resolve('.dev/images'),
    servePreview: vite.middlewares,
  });
  console.log(`Child Meal Menu is running at ${url}`);
}

startPreview().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE' ? `${error.message}. Set PORT to a free port.` : error.message,
  );
  process.exit(1);
});
