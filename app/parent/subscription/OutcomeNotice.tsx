import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '../../ui/Notice';
import type { BillingOutcome } from './purchase';

const NOTICES: Partial<Record<BillingOutcome, ComponentProps<typeof Notice>>> = {
  pending: {
    icon: Hourglass,
    title: 'Waiting for approval or payment',
    message: 'Your plan starts when the store confirms it.',
  },
  unconfirmed: {
    icon: Hourglass,
    title: 'Waiting for the store',
    message: 'There is no need to buy again. Your plan starts when the store confirms it.',
  },
  purchaseFailed: {
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method, then try again.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This phone’s store account has no current subscription.',
  },
  restoreFailed: { title: 'Couldn’t restore', message: 'Check your connection, then try again.' },
};

export function OutcomeNotice({ outcome }: { outcome: BillingOutcome }): ReactElement | null {
  const notice = NOTICES[outcome];
  return notice ? <Notice {...notice} isAnnounced /> : null;
}
