import { createOptionalTextSchema } from '@child-meal-menu/contracts/text';
import type { Value } from '../../storage/definitions';

export const MAX_QUESTIONS_LENGTH = 500;

export const QuestionsSchema = createOptionalTextSchema(MAX_QUESTIONS_LENGTH);

/** The text as typed, even if it is too long, so that leaving the screen loses nothing. */
export const QUESTIONS_DRAFT: Value<string> = { id: 'snapshotQuestions', defaultContent: '' };
