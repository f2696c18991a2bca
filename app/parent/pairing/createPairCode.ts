import { PairCodeResponseSchema } from '@child-meal-menu/contracts/pairing';
import { v4 as createUuid } from 'uuid';
import type { ParentClient } from '../parentClient';

export interface PairCode {
  code: string;
  /** By this phone's clock. */
  expiresAt: number;
}

export async function createPairCode({ api, services }: ParentClient): Promise<PairCode> {
  const requestedAt = services.clock.now();
  const { code, expiresInMs } = await api.requestJson(
    { method: 'POST', path: '/pair-codes', body: { id: createUuid() } },
    PairCodeResponseSchema,
  );
  return { code, expiresAt: requestedAt + expiresInMs };
}
