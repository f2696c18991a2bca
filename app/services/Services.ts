import type { ComponentType } from 'react';
import type { Billing } from './Billing';
import type { BundledAssets } from './BundledAssets';
import type { Clock } from './Clock';
import type { DatabaseProvider } from './Database';
import type { DatePickerProps } from './DatePicker';
import type { DeviceInfo } from './DeviceInfo';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStorage } from './FileStorage';
import type { Lifecycle } from './Lifecycle';
import type { Links } from './Links';
import type { Logger } from './Logger';
import type { NetworkStatus, Transport } from './Network';
import type { PagerProps } from './Pager';
import type { PhotoPicker } from './PhotoPicker';
import type { Push } from './Push';
import type { SecureStorage } from './SecureStorage';
import type { ShareSheet } from './ShareSheet';
import type { Speech } from './Speech';

/** Everything that only a device has. An entry point hands these to App. */
export interface Services {
  billing: Billing;
  bundledAssets: BundledAssets;
  clock: Clock;
  databases: DatabaseProvider;
  deviceInfo: DeviceInfo;
  documentPicker: DocumentPicker;
  files: FileStorage;
  lifecycle: Lifecycle;
  links: Links;
  logger: Logger;
  networkStatus: NetworkStatus;
  photoPicker: PhotoPicker;
  push: Push;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  speech: Speech;
  transport: Transport;
  DatePicker: ComponentType<DatePickerProps>;
  Pager: ComponentType<PagerProps>;
}
