import type { Choice } from '@child-meal-menu/contracts/choice';
import type { DeviceCredentials } from '@child-meal-menu/contracts/device';
import type { Entitlement } from '@child-meal-menu/contracts/entitlement';
import type { Food } from '@child-meal-menu/contracts/food';
import type { Menu, Section } from '@child-meal-menu/contracts/menu';
import { randomBytes, randomUUID } from 'node:crypto';
import { buildSelections } from '../dev/demo/buildSelections';

const DEFAULT_SENT_AT = Date.UTC(2027, 0, 11, 18);

/** A library food. The id and the picture follow the name: Fish sticks is fish-sticks. */
export function buildFood(overrides: Partial<Food> = {}): Food {
  const name = overrides.name ?? 'Toast';
  const id = overrides.id ?? name.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  return {
    id,
    name,
    servingNote: '',
    image: { type: 'library', libraryId: id },
    tileColor: 'cream',
    textures: ['crunchy'],
    temperature: 'warm',
    flavors: ['mild'],
    color: 'brown',
    ...overrides,
  };
}

export function buildSection(overrides: Partial<Section> = {}): Section {
  return {
    id: randomUUID(),
    name: 'Main',
    pickLimit: 1,
    foods: ['Toast', 'Pancakes', 'Crackers'].map((name) => buildFood({ name })),
    ...overrides,
  };
}

/** A first attempt at dinner, for the UTC date of sentAt. */
export function buildMenu(overrides: Partial<Menu> = {}): Menu {
  const sentAt = overrides.sentAt ?? DEFAULT_SENT_AT;
  return {
    id: randomUUID(),
    mealId: randomUUID(),
    attemptNumber: 1,
    title: 'Dinner',
    slot: 'dinner',
    mealDate: new Date(sentAt).toISOString().slice(0, 10),
    utcOffsetMinutes: 0,
    sentAt,
    sections: [buildSection()],
    unavailableFoodIds: [],
    initialSelections: [],
    ...overrides,
  };
}

/** A menu of one food, pictured by photoId. */
export function buildPhotoMenu(photoId: string): Menu {
  const food = buildFood({ image: { type: 'photo', photoId } });
  return buildMenu({ sections: [buildSection({ foods: [food] })] });
}

/** An answer to menu, made a minute after it was sent. */
export function buildChoice(menu: Menu, foodIds: string[] = ['toast']): Choice {
  return {
    id: randomUUID(),
    selections: buildSelections(menu, foodIds),
    submittedAt: menu.sentAt + 60_000,
  };
}

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    status: 'active',
    plan: 'annual',
    trialEndsAt: null,
    expiresAt: Date.UTC(2028, 0, 11),
    checkedAt: DEFAULT_SENT_AT,
    ...overrides,
  };
}

export function buildCredentials(): DeviceCredentials {
  return { deviceId: randomUUID(), deviceSecret: randomBytes(32).toString('hex') };
}

export function buildEmail(): string {
  return `parent-${randomUUID()}@example.com`;
}
