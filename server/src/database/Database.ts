import type { Choice } from '@child-meal-menu/contracts/choice';
import type { Role } from '@child-meal-menu/contracts/device';
import type { Entitlement } from '@child-meal-menu/contracts/entitlement';
import type { Menu } from '@child-meal-menu/contracts/menu';
import type { MenuStatus } from '@child-meal-menu/contracts/sentMenu';
import type { Generated, Kysely } from 'kysely';
import type { PushType } from '../push/Notifier';

/** Columns ending in _at hold milliseconds since the Unix epoch, read from the server's Clock. */
export interface Tables {
  parents: { id: Generated<string>; email: string; created_at: number };
  families: {
    id: string;
    parent_id: string;
    child_nickname: string;
    is_speech_enabled: Generated<boolean>;
    entitlement: Entitlement;
    revision: Generated<number>;
    created_at: number;
  };
  devices: {
    id: string;
    role: Role;
    /** Null for a tablet. */
    parent_id: string | null;
    /** Null for a phone whose parent has not created a family. */
    family_id: string | null;
    name: string;
    secret_hash: string;
    push_token: string | null;
    menu_sequence_number: Generated<number>;
    family_sequence_number: Generated<number>;
    paired_at: number;
    last_seen_at: number;
    revoked_at: number | null;
  };
  sign_in_codes: {
    device_id: string;
    code_hash: string;
    secret_hash: string;
    email: string;
    attempt_count: Generated<number>;
    expires_at: number;
  };
  pair_codes: {
    family_id: string;
    id: string;
    code: string;
    creator_device_id: string;
    is_redeemable: Generated<boolean>;
    expires_at: number;
  };
  menus: {
    family_id: string;
    id: string;
    sender_device_id: string;
    sequence_number: number;
    content: Menu;
    photo_ids: string[];
    status: MenuStatus;
    choice: Choice | null;
    /** The family's revision at the last change to this row. */
    revision: number;
    received_at: number;
    answered_at: number | null;
  };
  photos: { family_id: string; id: string; uploaded_at: number };
  pushes: {
    id: Generated<number>;
    device_id: string;
    type: PushType;
    menu_id: string;
    attempt_count: Generated<number>;
    next_attempt_at: number;
  };
  rate_limits: { key: string; count: number; expires_at: number };
}

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;
