import type { Services } from '../../app/services/Services';
import packageJson from '../../package.json';
import type { DeviceName } from '../devProtocol';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import type { FakeClock } from './fakeClock';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakePush, type FakePush } from './fakePush';
import { createFakeShareSheet, type FakeShareSheet } from './fakeShareSheet';
import { createFakeSpeech, type FakeSpeech } from './fakeSpeech';
import { createFaultyDatabases, type FaultyDatabases } from './faultyDatabases';

/** The services that differ between Jest and a browser. */
type Adapters = { clock: FakeClock } & Pick<
  Services,
  | 'bundledAssets'
  | 'databases'
  | 'files'
  | 'logger'
  | 'secureStorage'
  | 'transport'
  | 'DatePicker'
  | 'Pager'
>;

/** Services, with the controls and recordings of each fake. */
export interface FakeServices extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  databases: FaultyDatabases;
  documentPicker: FakeDocumentPicker;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  network: FakeNetwork;
  photoPicker: FakePhotoPicker;
  push: FakePush;
  shareSheet: FakeShareSheet;
  speech: FakeSpeech;
}

const MODEL_BY_DEVICE_NAME = { phone: 'iPhone', tablet: 'iPad' };

export function createFakeServices(
  deviceName: DeviceName,
  pushToken: string,
  adapters: Adapters,
): FakeServices {
  const network = createFakeNetwork(adapters.transport);
  return {
    ...adapters,
    billing: createFakeBilling(adapters.clock),
    databases: createFaultyDatabases(adapters.databases),
    deviceInfo: {
      name: MODEL_BY_DEVICE_NAME[deviceName],
      platform: 'ios',
      appVersion: packageJson.version,
    },
    documentPicker: createFakeDocumentPicker(adapters.files),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    network,
    networkStatus: network.networkStatus,
    photoPicker: createFakePhotoPicker(),
    push: createFakePush(pushToken),
    shareSheet: createFakeShareSheet(adapters.files),
    speech: createFakeSpeech(),
    transport: network.transport,
  };
}
