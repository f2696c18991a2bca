import type { Menu } from '@child-meal-menu/contracts/menu';
import { randomUUID } from 'node:crypto';
import {
  buildChoice,
  buildCredentials,
  buildEntitlement,
  buildMenu,
  buildPhotoMenu,
} from '../builders';
import { buildJpeg } from './buildImage';
import { createPairedFamily, type PairedFamily } from './families';
import type { TestServer } from './startTestServer';

export interface PopulatedFamily extends PairedFamily {
  menu: Menu;
  photo: Buffer;
  photoId: string;
}

export interface RouteExample {
  method: string;
  route: string;
  caller: 'anyone' | 'parent' | 'child';
  getId?(family: PopulatedFamily): string;
  buildBody?(family: PopulatedFamily): unknown;
}

const NEW_MENU_ID = randomUUID();

/** One well-formed request for each route and each kind of device that may call it. */
export const ROUTE_EXAMPLES: RouteExample[] = [
  {
    method: 'POST',
    route: '/session/request',
    caller: 'anyone',
    buildBody: ({ email }) => ({ ...buildCredentials(), email }),
  },
  {
    method: 'POST',
    route: '/session/verify',
    caller: 'anyone',
    buildBody: () => ({ ...buildCredentials(), deviceName: 'Phone', code: 'BCDFGHJK' }),
  },
  {
    method: 'POST',
    route: '/session/refresh',
    caller: 'anyone',
    buildBody: ({ parent }) => parent.credentials,
  },
  {
    method: 'POST',
    route: '/pair',
    caller: 'anyone',
    buildBody: () => ({ ...buildCredentials(), deviceName: 'Tablet', code: 'BCDFGH' }),
  },
  {
    method: 'POST',
    route: '/family',
    caller: 'parent',
    buildBody: () => ({ id: randomUUID(), childNickname: 'Jo' }),
  },
  {
    method: 'PATCH',
    route: '/family',
    caller: 'parent',
    buildBody: () => ({
      sequenceNumber: 9,
      changes: { childNickname: 'Jo', isSpeechEnabled: true },
    }),
  },
  { method: 'DELETE', route: '/family', caller: 'parent' },
  {
    method: 'POST',
    route: '/pair-codes',
    caller: 'parent',
    buildBody: () => ({ id: randomUUID() }),
  },
  { method: 'DELETE', route: '/devices/:id', caller: 'parent', getId: ({ child }) => child.id },
  { method: 'PUT', route: '/entitlement', caller: 'parent', buildBody: () => buildEntitlement() },
  {
    method: 'PUT',
    route: '/menus/:id',
    caller: 'parent',
    getId: () => NEW_MENU_ID,
    buildBody: () => ({ sequenceNumber: 9, menu: buildMenu({ id: NEW_MENU_ID }) }),
  },
  {
    method: 'POST',
    route: '/menus/:id/cancel',
    caller: 'parent',
    getId: ({ menu }) => menu.id,
    buildBody: () => ({ sequenceNumber: 9 }),
  },
  {
    method: 'PUT',
    route: '/images/:id',
    caller: 'parent',
    getId: () => randomUUID(),
    buildBody: ({ photo }) => photo,
  },
  { method: 'POST', route: '/menus/:id/open', caller: 'child', getId: ({ menu }) => menu.id },
  {
    method: 'PUT',
    route: '/menus/:id/choice',
    caller: 'child',
    getId: ({ menu }) => menu.id,
    buildBody: ({ menu }) => buildChoice(menu),
  },
  ...(['parent', 'child'] as const).flatMap((caller): RouteExample[] => [
    { method: 'GET', route: '/sync', caller },
    { method: 'GET', route: '/images/:id', caller, getId: ({ photoId }) => photoId },
    { method: 'PUT', route: '/push-token', caller, buildBody: () => ({ token: randomUUID() }) },
  ]),
];

export function buildPath({ route, getId }: RouteExample, family: PopulatedFamily): string {
  return getId ? route.replace(':id', getId(family)) : route;
}

/** A paired family whose active menu shows an uploaded photo. */
export async function createPopulatedFamily(server: TestServer): Promise<PopulatedFamily> {
  const family = await createPairedFamily(server);
  const photo = await buildJpeg();
  const photoId = await family.parent.uploadPhoto(photo);
  return { ...family, photo, photoId, menu: await family.parent.sendMenu(buildPhotoMenu(photoId)) };
}
