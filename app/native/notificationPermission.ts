import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import type { PushPermission } from '../services/Push';
import { secureStorage } from './secureStorage';

// Android reports the same status before its prompt and after a denial, so the app records the
// request. Like the permission, a keystore entry is erased on uninstall and is in no backup.
const ANDROID_REQUEST_KEY = 'notification-permission-requested';

export async function getNotificationPermission(): Promise<PushPermission> {
  const { status } = await checkNotifications();
  if (status === 'granted') return 'granted';
  if (status === 'blocked') return 'denied';
  return (await secureStorage.readSecret(ANDROID_REQUEST_KEY)) ? 'denied' : 'undetermined';
}

export async function requestNotificationPermission(): Promise<PushPermission> {
  const { status } = await requestNotifications(['alert', 'sound']);
  if (Platform.OS === 'android') await secureStorage.writeSecret(ANDROID_REQUEST_KEY, 'true');
  return status === 'granted' ? 'granted' : 'denied';
}
