import type { UpdateFamilyRequest } from '@child-meal-menu/contracts/family';
import type { Menu } from '@child-meal-menu/contracts/menu';
import { PairCodeResponseSchema } from '@child-meal-menu/contracts/pairing';
import type { MenuStatus, SentMenu } from '@child-meal-menu/contracts/sentMenu';
import { CreateFamilyResponseSchema } from '@child-meal-menu/contracts/session';
import { ParentSyncResponseSchema, type ParentSyncResponse } from '@child-meal-menu/contracts/sync';
import { randomUUID } from 'node:crypto';
import { DeviceClient } from './DeviceClient';
import { parseResponse } from './sendRequest';

export class ParentClient extends DeviceClient {
  private lastSequenceNumber = 0;

  /** Returns the family's id. */
  async createFamily(childNickname = 'Sam'): Promise<string> {
    const response = await this.request('POST', '/family', { id: randomUUID(), childNickname });
    const { accessToken, family } = parseResponse(CreateFamilyResponseSchema, response);
    this.accessToken = accessToken;
    return family.id;
  }

  updateFamily(
    changes: UpdateFamilyRequest['changes'],
    sequenceNumber = ++this.lastSequenceNumber,
  ): Promise<void> {
    return this.write('PATCH', '/family', { sequenceNumber, changes });
  }

  deleteAccount(): Promise<void> {
    return this.write('DELETE', '/family');
  }

  async createPairCode(id: string = randomUUID()): Promise<string> {
    const response = await this.request('POST', '/pair-codes', { id });
    return parseResponse(PairCodeResponseSchema, response).code;
  }

  revokeDevice(deviceId: string): Promise<void> {
    return this.write('DELETE', `/devices/${deviceId}`);
  }

  /** Returns photoId. */
  async uploadPhoto(content: Buffer, photoId: string = randomUUID()): Promise<string> {
    await this.write('PUT', `/images/${photoId}`, content);
    return photoId;
  }

  async sendMenu(menu: Menu, sequenceNumber = ++this.lastSequenceNumber): Promise<Menu> {
    await this.write('PUT', `/menus/${menu.id}`, { sequenceNumber, menu });
    return menu;
  }

  cancelMenu(menuId: string, sequenceNumber = ++this.lastSequenceNumber): Promise<void> {
    return this.write('POST', `/menus/${menuId}/cancel`, { sequenceNumber });
  }

  async sync(sinceRevision = 0): Promise<ParentSyncResponse> {
    const response = await this.request('GET', `/sync?sinceRevision=${sinceRevision}`);
    return parseResponse(ParentSyncResponseSchema, response);
  }

  async getSentMenu(menuId: string): Promise<SentMenu | undefined> {
    return (await this.sync()).sentMenus.find(({ menu }) => menu.id === menuId);
  }

  async getMenuStatus(menuId: string): Promise<MenuStatus | undefined> {
    return (await this.getSentMenu(menuId))?.status;
  }

  async getDeviceIds(role: 'parent' | 'child'): Promise<string[]> {
    const { devices } = await this.sync();
    return devices.filter((device) => device.role === role).map(({ id }) => id);
  }
}
