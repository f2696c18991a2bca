import type { Value } from '../../storage/definitions';

export type SetupStep = 'pairing' | 'startingFoods' | 'complete';

/** Where a new family is in its first run. Stored, so that a restart continues there. */
export const SETUP_STEP: Value<SetupStep> = { id: 'setupStep', defaultContent: 'complete' };
