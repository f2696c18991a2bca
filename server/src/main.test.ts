import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildChoice, buildMenu } from '../../test/builders';
import { addCleanup } from '../../test/cleanup';
import { createFamily, createPairedFamily } from '../../test/server/families';
import { startFcmServer } from '../../test/server/fcmServer';
import { sendRequest } from '../../test/server/sendRequest';
import { buildEnvironment, spawnServer } from '../../test/server/serverProcess';
import { startSmtpServer } from '../../test/server/smtpServer';
import { createTemporaryDatabase } from '../../test/server/temporaryDatabase';
import { subscribeDevice } from '../../test/server/TestSocket';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { waitUntil } from '../../test/server/waitUntil';

async function startProductionServer() {
  const database = await createTemporaryDatabase();
  addCleanup(database.drop);
  const smtp = await startSmtpServer();
  addCleanup(smtp.stop);
  const fcm = await startFcmServer();
  addCleanup(fcm.stop);
  const credentialsPath = path.join(createTemporaryDirectory(), 'service-account.json');
  writeFileSync(credentialsPath, JSON.stringify(fcm.serviceAccount));

  const serverProcess = spawnServer(
    buildEnvironment({
      DATABASE_URL: database.url,
      IMAGE_DIRECTORY: createTemporaryDirectory(),
      SMTP_URL: `smtp://${smtp.address}`,
      FCM_URL: fcm.url,
      FCM_CREDENTIALS_FILE: credentialsPath,
      LOG_LEVEL: 'debug',
    }),
  );
  addCleanup(serverProcess.stop);
  return { ...serverProcess, url: await serverProcess.waitForUrl(), mailer: smtp.inbox, fcm };
}

test('the production entry carries a sign-in, a pairing, a menu and a Choice', async () => {
  const server = await startProductionServer();
  const { parent, child } = await createPairedFamily(server);
  const token = await parent.registerPushToken();

  const menu = await parent.sendMenu(buildMenu());
  const choice = await child.submitChoice(menu.id, buildChoice(await child.getActiveMenu()));

  await waitUntil(() => server.fcm.messages.length > 0);
  expect(server.fcm.messages).toMatchObject([{ token, data: { sentMenuId: menu.id } }]);
  expect(await parent.getSentMenu(menu.id)).toEqual({ menu, status: 'done', choice });
});

test('the log names routes and holds no personal data', async () => {
  const server = await startProductionServer();
  const { parent, child, email } = await createPairedFamily(server);
  await parent.updateFamily({ childNickname: 'Marguerite' });
  await parent.revokeDevice(child.id);
  await sendRequest(server, 'GET', `/unknown?email=${email}`, {
    headers: { 'x-forwarded-for': '192.0.2.1' },
  });
  const { code } = server.mailer.getLastMessage(email);
  const secrets = [code, parent.accessToken, parent.credentials.deviceSecret];
  const privateValues = [...secrets, email, 'Marguerite', child.id, '192.0.2.1'];

  await server.stop();

  expect(server.getOutput()).toContain('"method":"DELETE","route":"/devices/:id","statusCode":200');
  expect(privateValues.filter((value) => server.getOutput().includes(value))).toEqual([]);
});

test('SIGTERM ends the process with code 0 while a device is connected', async () => {
  const server = await startProductionServer();
  await subscribeDevice((await createFamily(server)).parent);

  expect(await server.stop()).toBe(0);
});

test('the process refuses to start without its settings', async () => {
  const serverProcess = spawnServer({});

  expect(await serverProcess.waitForExitCode()).toBe(1);
  expect(serverProcess.getOutput()).toContain('DATABASE_URL: required but not set');
});
