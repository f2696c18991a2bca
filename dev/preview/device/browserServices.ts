import { createTransport } from '../../../app/native/transport';
import type { DeviceName } from '../../devProtocol';
import { createFakeBilling } from '../../fakes/fakeBilling';
import type { FakeClock } from '../../fakes/fakeClock';
import { createFakeDocumentPicker } from '../../fakes/fakeDocumentPicker';
import { createFakeLifecycle } from '../../fakes/fakeLifecycle';
import { createFakePhotoPicker } from '../../fakes/fakePhotoPicker';
import { createFakeServices, type FakeServices } from '../../fakes/fakeServices';
import { createFakeShareSheet } from '../../fakes/fakeShareSheet';
import { createFakeSpeech } from '../../fakes/fakeSpeech';
import { browserAssets } from '../adapters/browserAssets';
import { BrowserDatePicker } from '../adapters/BrowserDatePicker';
import { BrowserPager } from '../adapters/BrowserPager';
import { browserSpeech } from '../adapters/browserSpeech';
import { downloadFile } from '../adapters/downloadFile';
import { createFileInputDocumentPicker, fileInputPhotoPicker } from '../adapters/fileInputPickers';
import { createIndexedDbDatabases } from '../adapters/indexedDbDatabases';
import { openIndexedDbFiles } from '../adapters/indexedDbFiles';
import { createLocalSecureStorage } from '../adapters/localSecureStorage';
import { getPushToken } from '../pushTokens';

export async function createBrowserServices(
  deviceName: DeviceName,
  clock: FakeClock,
): Promise<FakeServices> {
  const files = await openIndexedDbFiles(deviceName);
  return {
    ...createFakeServices(deviceName, getPushToken(deviceName), {
      bundledAssets: browserAssets,
      clock,
      databases: createIndexedDbDatabases(deviceName),
      files,
      secureStorage: createLocalSecureStorage(deviceName),
      transport: createTransport(location.origin, WebSocket),
      logger: { logError: (message, error) => console.warn(`[${deviceName}] ${message}`, error) },
      DatePicker: BrowserDatePicker,
      Pager: BrowserPager,
    }),
    billing: createFakeBilling(clock, createLocalSecureStorage(`${deviceName}/billing`)),
    documentPicker: createFakeDocumentPicker(files, createFileInputDocumentPicker(files)),
    lifecycle: createFakeLifecycle(() => document.getElementById('splash-screen')?.remove()),
    photoPicker: createFakePhotoPicker(fileInputPhotoPicker),
    shareSheet: createFakeShareSheet(files, downloadFile),
    speech: createFakeSpeech(browserSpeech),
  };
}
