import { CHOICES_ALERT_TEXT, type PushMessage } from './Notifier';

/** The app creates the notification channel with this id. */
const ANDROID_CHANNEL_ID = 'choices';

/** Returns the Message resource of FCM's HTTP v1 API. It holds ids and fixed text only. */
export function createFcmMessage({ token, type, sentMenuId }: PushMessage): object {
  const delivery = type === 'choicesReady' ? createAlert(sentMenuId) : SILENT_DELIVERY;
  return { token, data: { type, sentMenuId }, ...delivery };
}

/** The tag and the collapse id make a retried alert replace the first instead of doubling it. */
function createAlert(sentMenuId: string): object {
  return {
    android: {
      priority: 'HIGH',
      notification: { title: CHOICES_ALERT_TEXT, channel_id: ANDROID_CHANNEL_ID, tag: sentMenuId },
    },
    apns: {
      headers: { 'apns-push-type': 'alert', 'apns-priority': '10', 'apns-collapse-id': sentMenuId },
      payload: { aps: { alert: CHOICES_ALERT_TEXT, sound: 'default' } },
    },
  };
}

/** APNs requires priority 5 here, and FCM demotes high-priority messages that show no alert. */
const SILENT_DELIVERY = {
  android: { priority: 'NORMAL' },
  apns: {
    headers: { 'apns-push-type': 'background', 'apns-priority': '5' },
    payload: { aps: { 'content-available': 1 } },
  },
};
