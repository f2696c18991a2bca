import { useState } from 'react';
import type { Plan } from '../../services/Billing';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import { useParentClient } from '../ParentClientContext';
import { purchasePlan, restoreSubscription, type BillingOutcome } from './purchase';

const SUCCESS_MESSAGES: Partial<Record<BillingOutcome, string>> = {
  subscribed: 'Your plan has started.',
  restored: 'Your subscription is restored.',
};

interface Checkout {
  purchase(plan: Plan): void;
  restore(): void;
  isPurchasing: boolean;
  isRestoring: boolean;
  /** Of the last purchase or restore. null while one is running. */
  outcome: BillingOutcome | null;
}

export function useCheckout(onSubscribed: () => void): Checkout {
  const client = useParentClient();
  const showBanner = useBanner();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  async function reportOutcome(request: Promise<BillingOutcome>): Promise<void> {
    setOutcome(null);
    const nextOutcome = await request;
    setOutcome(nextOutcome);
    const message = SUCCESS_MESSAGES[nextOutcome];
    if (!message) return;
    showBanner({ message });
    onSubscribed();
  }

  const purchase = useAction((plan: Plan) => reportOutcome(purchasePlan(client, plan)));
  const restore = useAction(() => reportOutcome(restoreSubscription(client)));
  return {
    purchase: purchase.run,
    restore: restore.run,
    isPurchasing: purchase.isBusy,
    isRestoring: restore.isBusy,
    outcome,
  };
}
