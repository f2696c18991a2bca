import type { ConsumptionStatus } from './plate';

export const CONSUMPTION_LABELS: Record<ConsumptionStatus, string> = {
  all: 'Ate it',
  some: 'Ate some',
  none: 'Not this time',
};
