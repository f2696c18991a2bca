import type { Menu } from '@child-meal-menu/contracts/menu';
import { addDays, getLocalDate, getUtcOffsetMinutes } from '../../time/calendarDate';
import { formatTime, formatWeekday } from '../../time/format';
import type { RejectedOperation } from '../sync/parentOutbox';
import type { HomeStatus } from './homeView';

export function getHeadline(status: HomeStatus, childNickname: string): string {
  const headlines: Record<HomeStatus, string> = {
    idle: 'What’s on the menu?',
    draft: 'Your draft is waiting',
    sending: 'Sending…',
    offline: 'Not sent yet',
    stale: 'Still send this menu?',
    noTablet: 'Waiting for a tablet',
    sent: `Sent to ${childNickname}`,
    opened: `${childNickname} is choosing`,
    done: `${childNickname} has chosen`,
    nothingChosen: `${childNickname} said not now`,
  };
  return headlines[status];
}

/** Says when something happened to a meal, or that the meal is for tomorrow. */
export function describeMealTime(menu: Menu, timestamp: number, now: number): string {
  const today = getLocalDate(now);
  if (menu.mealDate > today) return 'For tomorrow';
  const date = getLocalDate(timestamp);
  const time = formatTime(timestamp, getUtcOffsetMinutes(timestamp));
  if (date === today) return time;
  return `${date === addDays(today, -1) ? 'Yesterday' : formatWeekday(date)}, ${time}`;
}

export function describeRejection({ operation, errorCode }: RejectedOperation): string {
  switch (operation.type) {
    case 'sendMenu':
      return `“${operation.menu.title}” wasn’t sent. ${describeSendError(errorCode)}`;
    case 'cancelMenu':
      return 'The menu couldn’t be taken back, so it may still be on the tablet.';
    case 'updateFamily':
      return 'Your last change in Settings wasn’t saved. Please make it again.';
    case 'mirrorEntitlement':
      return 'Your plan couldn’t be shared with your other devices. It still works on this phone.';
  }
}

function describeSendError(errorCode: RejectedOperation['errorCode']): string {
  switch (errorCode) {
    case 'image_limit_reached':
      return 'There’s no room for more photos right now. Use library pictures for new foods.';
    case 'image_missing':
    case 'image_invalid':
    case 'image_too_large':
      return 'One of its photos couldn’t be used. Change that photo in Kitchen, then send it again.';
    default:
      return 'Check for an app update, then send it again.';
  }
}
