import type { Menu } from '@child-meal-menu/contracts/menu';
import type { Reader } from '../storage/definitions';
import { HOUR_MS } from '../time/durations';
import { getPeriodEnd } from '../time/period';
import {
  CANCELLED_AT,
  CHILD_OUTBOX,
  LAST_CHOICE,
  OPEN_MENU,
  type SubmittedChoice,
} from './childState';

const NEW_MENU_CARD_DURATION_MS = 2000;
const CANCELLED_CARD_DURATION_MS = 4000;
const SENT_DURATION_MS = 4000;
const CHOICE_SUMMARY_DURATION_MS = HOUR_MS;

export interface ChoiceStatus extends SubmittedChoice {
  isDelivered: boolean;
}

/** What the tablet shows. endsAt is when that changes by itself. */
export type ChildView = { endsAt: number | null } & (
  | { type: 'newMenuCard' }
  | { type: 'menu'; menu: Menu }
  | { type: 'cancelledCard' }
  | { type: 'sent'; lastChoice: ChoiceStatus }
  | { type: 'waiting'; lastChoice: ChoiceStatus | null }
);

export function getChildView(reader: Reader, now: number): ChildView {
  const openMenu = reader.getValue(OPEN_MENU);
  if (openMenu) {
    const endsAt = getPeriodEnd(openMenu.openedAt, NEW_MENU_CARD_DURATION_MS, now);
    return openMenu.isReplacement && endsAt
      ? { type: 'newMenuCard', endsAt }
      : { type: 'menu', menu: openMenu.menu, endsAt: null };
  }

  const cardEndsAt = getPeriodEnd(reader.getValue(CANCELLED_AT), CANCELLED_CARD_DURATION_MS, now);
  if (cardEndsAt) return { type: 'cancelledCard', endsAt: cardEndsAt };

  const lastChoice = getLastChoiceStatus(reader);
  const submittedAt = lastChoice?.choice.submittedAt ?? null;
  const sentEndsAt = getPeriodEnd(submittedAt, SENT_DURATION_MS, now);
  if (lastChoice && sentEndsAt) return { type: 'sent', lastChoice, endsAt: sentEndsAt };

  const endsAt = getPeriodEnd(submittedAt, CHOICE_SUMMARY_DURATION_MS, now);
  return { type: 'waiting', lastChoice: endsAt ? lastChoice : null, endsAt };
}

function getLastChoiceStatus(reader: Reader): ChoiceStatus | null {
  const lastChoice = reader.getValue(LAST_CHOICE);
  const isQueued = reader
    .getRecords(CHILD_OUTBOX)
    .some(({ operation }) => operation.type === 'submitChoice');
  return lastChoice && { ...lastChoice, isDelivered: !isQueued };
}
