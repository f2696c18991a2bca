import { FoodIdSchema } from '@child-meal-menu/contracts/food';
import { MAX_PHOTO_BYTES } from '@child-meal-menu/contracts/images';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import path from 'node:path';
import * as v from 'valibot';
import { allowCallers, getFamilyDevice } from '../auth/accessControl';
import { writeAsDevice } from '../family/familyWrite';
import { ACKNOWLEDGEMENT } from '../http/acknowledgement';
import { parseInput, parsePathId } from '../http/parseInput';
import { PUBLIC_CACHE_CONTROL, sendFile } from '../http/sendFile';
import type { ServerContext } from '../ServerContext';
import { encodePhoto } from './encodePhoto';
import { getPhotoPath } from './photoFiles';
import { savePhoto } from './photos';

const LibraryParametersSchema = v.object({ id: FoodIdSchema });

const UPLOAD_OPTIONS: RouteShorthandOptions = {
  bodyLimit: MAX_PHOTO_BYTES,
  config: { callers: ['parent'], bodyLimitErrorCode: 'image_too_large' },
};

export function registerImageRoutes(server: FastifyInstance, context: ServerContext): void {
  const { config } = context;

  server.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  server.put('/images/:id', UPLOAD_OPTIONS, async (request) => {
    const device = getFamilyDevice(request);
    const photoId = parsePathId(request);
    const content = await encodePhoto(request.body);
    await writeAsDevice(context, device, (write) => savePhoto(write, config, photoId, content));
    return ACKNOWLEDGEMENT;
  });

  server.get('/images/:id', allowCallers('parent', 'child'), (request, reply) => {
    const photoPath = getPhotoPath(config, getFamilyDevice(request).familyId, parsePathId(request));
    return sendFile(reply, photoPath, { 'content-type': 'image/jpeg' });
  });

  server.get('/library/:id.webp', allowCallers('anyone'), (request, reply) => {
    const { id } = parseInput(LibraryParametersSchema, request.params);
    return sendFile(reply, path.join(config.libraryImageDirectory, `${id}.webp`), {
      'content-type': 'image/webp',
      'cache-control': PUBLIC_CACHE_CONTROL,
    });
  });
}
