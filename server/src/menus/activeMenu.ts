import { sql } from 'kysely';

/** Written with literals, so that prepared statements can use the partial index one_active_menu. */
export const IS_ACTIVE_MENU = sql<boolean>`menus.status in ('sent', 'opened')`;
