// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import type { Services } from '../services/Services';
import { bundledAssets } from './bundledAssets';
import { clock } from './clock';
import { databases } from './databases';
import { DatePicker } from './DatePicker';
import { deviceInfo } from './deviceInfo';
import { documentPicker } from './documentPicker';
import { createFiles } from './files';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { logger } from './logger';
import { createNetworkStatus } from './networkStatus';
import { Pager } from './Pager';
import { photoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { speech } from './speech';
import { createTransport } from './transport';

/** Returns every service that needs no vendor account. The entry point adds billing and push. */
export function createNativeServices(serverUrl: string): Omit<Services, 'billing' | 'push'> {
  return {
    bundledAssets,
    clock,
    databases,
    deviceInfo,
    documentPicker,
    files: createFiles(),
    lifecycle,
    links,
    logger,
    networkStatus: createNetworkStatus(),
    photoPicker,
    secureStorage,
    shareSheet,
    speech,
    transport: createTransport(serverUrl, WebSocket),
    DatePicker,
    Pager,
  };
}
