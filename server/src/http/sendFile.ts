import type { FastifyReply } from 'fastify';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from './ApiError';

export const PUBLIC_CACHE_CONTROL = 'public, max-age=86400';

/** Answers not_found if filePath does not exist. */
export async function sendFile(
  reply: FastifyReply,
  filePath: string,
  headers: { 'content-type': string; 'cache-control'?: string },
): Promise<FastifyReply> {
  const content = await readFile(filePath).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT'
      ? new ApiError('not_found', `File ${path.basename(filePath)} does not exist`)
      : error;
  });
  return reply.headers(headers).send(content);
}
