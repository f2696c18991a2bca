import type { Menu } from '@child-meal-menu/contracts/menu';
import { countCodePoints } from '@child-meal-menu/contracts/text';
import { addDays, getLocalDate } from '../../time/calendarDate';
import { formatLocalTime, formatWeekday } from '../../time/format';
import type { RejectedOperation } from '../sync/parentOutbox';
import type { HomeStatus } from './homeView';

/** A longer nickname in the headline would push the choices off a small screen. */
const MAX_HEADLINE_NICKNAME_LENGTH = 12;

export function getHeadline(status: HomeStatus, childNickname: string): string {
  const isNamed = countCodePoints(childNickname) <= MAX_HEADLINE_NICKNAME_LENGTH;
  const headlines: Record<HomeStatus, string> = {
    idle: 'No menu yet',
    draft: 'Your draft',
    sending: 'Sending…',
    offline: 'Not sent yet',
    stale: 'Still send it?',
    noTablet: 'No tablet yet',
    sent: isNamed ? `Sent to ${childNickname}` : 'Menu sent',
    opened: isNamed ? `${childNickname} is choosing` : 'Choosing now',
    done: isNamed ? `${childNickname} has chosen` : 'Choices are ready',
    nothingChosen: isNamed ? `${childNickname} said not now` : 'Not now',
  };
  return headlines[status];
}

/** Says when something happened to a meal, or that the meal is for tomorrow. */
export function describeMealTime(menu: Menu, timestamp: number, now: number): string {
  const today = getLocalDate(now);
  if (menu.mealDate > today) return 'For tomorrow';
  const date = getLocalDate(timestamp);
  const time = formatLocalTime(timestamp);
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
