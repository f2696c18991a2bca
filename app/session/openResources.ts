import type { DeviceCredentials } from '@child-meal-menu/contracts/device';
import type { Identified, Table } from '../storage/definitions';
import { openImageStore } from '../storage/imageStore';
import { openStore } from '../storage/store';
import { createApiClient } from '../sync/apiClient';
import type { DeviceResources } from '../sync/syncEngine';
import { endSession } from './endSession';
import type { Installation } from './installation';

interface ResourceOptions {
  credentials: DeviceCredentials;
  storageName: string;
  tables: Table<Identified>[];
  /** Runs before any screen or sync uses the resources. If it rejects, the store is closed. */
  prepare(resources: DeviceResources): Promise<void>;
}

export async function openResources(
  installation: Installation,
  options: ResourceOptions,
): Promise<DeviceResources> {
  const { services } = installation;
  const { credentials, storageName, tables } = options;
  const api = createApiClient(services, credentials, () =>
    endSession(installation, credentials.deviceId),
  );
  const images = await openImageStore(services.files, storageName);
  const store = await openStore(services.databases, storageName, tables);
  const resources = { services, store, images, api };
  try {
    await options.prepare(resources);
    return resources;
  } catch (error) {
    await store.close();
    throw error;
  }
}
