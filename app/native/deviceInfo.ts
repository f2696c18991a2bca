import { Platform } from 'react-native';
import { version } from '../../app.json';
import type { DeviceInfo } from '../services/DeviceInfo';

export const deviceInfo: DeviceInfo = {
  name: getModelName(),
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  appVersion: version,
};

function getModelName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
