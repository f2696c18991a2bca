import { LIBRARY } from '@child-meal-menu/catalog/library';
import type { FamilySetup } from '../dev/demo/FamilySetup';
import { renderApp } from './renderApp';
import { pressControl } from './screenActions';
import { createTestFamily } from './testFamily';

/** Returns count fruit ids, so that a test can add any other food. */
export function listFruitIds(count: number): string[] {
  const fruit = LIBRARY.filter(({ category }) => category === 'fruit');
  return fruit.slice(0, count).map(({ food }) => food.id);
}

export async function renderKitchen(setup: FamilySetup = {}) {
  const family = await createTestFamily({ stage: 'signedIn', ...setup });
  await renderApp(family.phone);
  await pressControl('tab', 'Kitchen');
  return family;
}
