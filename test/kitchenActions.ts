import { LIBRARY } from '@child-meal-menu/catalog/library';
import { fireEvent, screen } from '@testing-library/react-native';
import type { FamilySetup } from '../dev/demo/FamilySetup';
import { renderApp } from './renderApp';
import { createTestFamily } from './testFamily';

/** Returns count fruit ids, so that a test can add any other food. */
export function listFruitIds(count: number): string[] {
  const fruit = LIBRARY.filter(({ category }) => category === 'fruit');
  return fruit.slice(0, count).map(({ food }) => food.id);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function renderKitchen(setup: FamilySetup = {}) {
  const family = await createTestFamily({ stage: 'signedIn', ...setup });
  await renderApp(family.phone);
  await pressControl('tab', 'Kitchen');
  return family;
}
