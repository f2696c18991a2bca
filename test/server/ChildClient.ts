import type { Choice } from '@child-meal-menu/contracts/choice';
import type { Menu } from '@child-meal-menu/contracts/menu';
import { ChildSyncResponseSchema, type ChildSyncResponse } from '@child-meal-menu/contracts/sync';
import { DeviceClient } from './DeviceClient';
import { parseResponse } from './sendRequest';

export class ChildClient extends DeviceClient {
  openMenu(menuId: string): Promise<void> {
    return this.write('POST', `/menus/${menuId}/open`);
  }

  async submitChoice(menuId: string, choice: Choice): Promise<Choice> {
    await this.write('PUT', `/menus/${menuId}/choice`, choice);
    return choice;
  }

  async sync(): Promise<ChildSyncResponse> {
    return parseResponse(ChildSyncResponseSchema, await this.request('GET', '/sync'));
  }

  async getActiveMenu(): Promise<Menu | null> {
    return (await this.sync()).activeMenu;
  }
}
