import type { Menu } from '@child-meal-menu/contracts/menu';
import { isActiveStatus, type MenuStatus } from '@child-meal-menu/contracts/sentMenu';
import type { Reader, Table } from '../../storage/definitions';
import type { Transaction } from '../../storage/transaction';
import { DAY_MS } from '../../time/durations';
import { isMenuExpired } from '../../time/menuExpiry';
import { getTablet } from '../settings/family';
import { getQueuedEntries, isStaleSend } from '../sync/parentOutbox';

const RETENTION_MS = 30 * DAY_MS;
const MIN_RETAINED_COUNT = 10;
const STATUS_ORDER: MenuStatus[] = ['sent', 'opened', 'cancelled', 'done'];

/** The answer to a menu is kept in its Plate alone, so deleting the Plate deletes it. */
interface SentMenuRecord {
  id: string;
  menu: Menu;
  status: MenuStatus;
}

/** The menu that the child can still answer. stale is a queued Send that needs confirmation. */
export interface CurrentMenu {
  menu: Menu;
  status: 'queued' | 'stale' | 'sent' | 'opened';
}

export const SENT_MENUS: Table<SentMenuRecord> = { id: 'sentMenus' };

/** Returns the records newest first. */
export function getSentMenus(reader: Reader): SentMenuRecord[] {
  return [...reader.getRecords(SENT_MENUS)].sort(
    (left, right) => right.menu.sentAt - left.menu.sentAt,
  );
}

export function getCurrentMenu(reader: Reader, now: number): CurrentMenu | null {
  const [queuedSend] = getQueuedEntries(reader, 'sendMenu');
  if (queuedSend) {
    return {
      menu: queuedSend.operation.menu,
      status: isStaleSend(queuedSend, now) ? 'stale' : 'queued',
    };
  }
  return getActiveMenu(reader, now);
}

/** Returns the unanswered menu that the server holds, which a queued Send will replace. */
function getActiveMenu(reader: Reader, now: number): CurrentMenu | null {
  const active = getSentMenus(reader).find(({ status }) => isActiveStatus(status));
  if (!active || isMenuExpired(active.menu, now)) return null;
  return { menu: active.menu, status: active.status === 'opened' ? 'opened' : 'sent' };
}

/** The status moves forward only, because an acknowledgement and a sync can arrive in either order. */
export function storeSentMenu(transaction: Transaction, menu: Menu, status: MenuStatus): void {
  const stored = transaction.getRecord(SENT_MENUS, menu.id);
  if (stored && STATUS_ORDER.indexOf(status) <= STATUS_ORDER.indexOf(stored.status)) return;
  transaction.setRecord(SENT_MENUS, { id: menu.id, menu, status });
}

/** Keeps this table, which is loaded at launch, from growing. Plates hold their own copy. */
export function pruneSentMenus(transaction: Transaction, now: number): void {
  for (const { id, menu } of getSentMenus(transaction).slice(MIN_RETAINED_COUNT)) {
    if (now - menu.sentAt > RETENTION_MS) transaction.deleteRecord(SENT_MENUS, id);
  }
}

export function isChildChoosing(reader: Reader, now: number): boolean {
  return getTablet(reader) !== null && getActiveMenu(reader, now)?.status === 'opened';
}
