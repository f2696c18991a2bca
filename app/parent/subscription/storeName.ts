import type { DeviceInfo } from '../../services/DeviceInfo';

export function getStoreName({ platform }: DeviceInfo): string {
  return platform === 'ios' ? 'the App Store' : 'Google Play';
}
