import type { Entitlement } from '@child-meal-menu/contracts/entitlement';
import type { Food } from '@child-meal-menu/contracts/food';
import type { MealSlot } from '@child-meal-menu/contracts/menu';
import type { Plate } from '../../app/parent/journal/plate';
import type { SetupStep } from '../../app/parent/onboarding/setupStep';

/** A library id, a library id with changed fields, or a complete custom food. */
export type FoodSetup = string | (Partial<Food> & Pick<Food, 'id'>);

export interface MenuSetup {
  title: string;
  /** The default is dinner. */
  slot?: MealSlot;
  /** The default pickLimit is 1. */
  sections: { name: string; pickLimit?: number; foodIds: string[] }[];
}

export interface PlateSetup
  extends Partial<MenuSetup>, Partial<Pick<Plate, 'note' | 'consumptionStatuses'>> {
  mealDate: string;
  /** The local time of the answer. The default is 17:00. */
  time?: string;
  /** The default is the device's offset. */
  utcOffsetMinutes?: number;
  /** Short for sections with one section of these foods. The default is chosenFoodIds. */
  foodIds?: string[];
  /** An empty array is "Not now". */
  chosenFoodIds: string[];
  unavailableFoodIds?: string[];
}

export interface GeneratedPlatesSetup {
  /** At most 5 for each day. */
  count: number;
  /** The default gives 2 plates a day, up to ten years. */
  dayCount?: number;
  seed?: number;
}

/** The state of a phone and a tablet, as plain data. The demo and the tests start from one. */
export interface FamilySetup {
  /** The default is paired. fresh leaves both devices new, and ignores the other fields. */
  stage?: 'fresh' | 'signedIn' | 'paired';
  /** The default is parent@example.com. */
  email?: string;
  /** The default is Sam. */
  nickname?: string;
  /** The default is complete. */
  setupStep?: SetupStep;
  /** The default is none. A trial has 14 days left. */
  subscription?: Entitlement['status'];
  isSpeechEnabled?: boolean;
  /** May exceed the free tier's limit. The kitchen also gets every library food that a menu names. */
  foods?: FoodSetup[];
  savedMenus?: MenuSetup[];
  sentMenu?: MenuSetup;
  /** The child's answer to sentMenu. An empty array is "Not now". */
  chosenFoodIds?: string[];
  plates?: PlateSetup[];
  /** Plates up to yesterday, of the kitchen's foods, or of the demo family's if it is empty. */
  generatedPlates?: GeneratedPlatesSetup;
}
