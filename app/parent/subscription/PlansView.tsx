import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../services/Billing';
import { Button } from '../../ui/Button';
import { LoadingState } from '../../ui/LoadingState';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useParentClient } from '../ParentClientContext';
import { useRequest } from '../useRequest';
import { FREE_KITCHEN_LIMIT } from './access';
import { Benefits } from './Benefits';
import { applyBillingTimeout } from './billingTimeout';
import { LegalLinks } from './LegalLinks';
import { OutcomeNotice } from './OutcomeNotice';
import { PlanOption } from './PlanOption';
import { getStoreName } from './storeName';
import { describeRenewalTerms } from './subscriptionText';
import { useCheckout } from './useCheckout';

export function PlansView({ onClose }: { onClose(): void }): ReactElement {
  const { billing, clock, deviceInfo } = useParentClient().services;
  const [request, reloadOffers] = useRequest(() => applyBillingTimeout(clock, billing.getOffers()));
  const [selectedPlan, setSelectedPlan] = useState<Plan>('annual');
  const { purchase, restore, isPurchasing, isRestoring, outcome } = useCheckout(onClose);
  const storeName = getStoreName(deviceInfo);
  const offers = request.status === 'loaded' ? request.result : [];
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];

  const restoreButton = (
    <Button
      label="Restore"
      variant="text"
      isCompact
      isBusy={isRestoring}
      isDisabled={isPurchasing}
      onPress={restore}
    />
  );
  const outcomeNotice = outcome && <OutcomeNotice outcome={outcome} />;
  const isAwaitingStore = outcome === 'pending' || outcome === 'unconfirmed';
  const footer = selectedOffer && !isAwaitingStore && (
    <>
      {outcomeNotice}
      <Button
        label={
          selectedOffer.trialDayCount === null
            ? 'Subscribe'
            : `Start ${selectedOffer.trialDayCount}-day free trial`
        }
        isBusy={isPurchasing}
        isDisabled={isRestoring}
        onPress={() => purchase(selectedOffer.plan)}
      />
    </>
  );
  return (
    <Screen
      header={<NavigationHeader onClose={onClose} trailing={restoreButton} />}
      footer={footer || outcomeNotice}
    >
      <Benefits title="See the whole picture" />
      {request.status === 'loading' && <LoadingState message="Getting the prices…" />}
      {request.status === 'failed' && (
        <Notice
          icon={CloudOff}
          isAnnounced
          title="Plans aren’t available right now"
          message={`Couldn’t reach ${storeName}. Check your connection.`}
        >
          <Button label="Try again" variant="text" isCompact onPress={reloadOffers} />
        </Notice>
      )}
      {selectedOffer && (
        <>
          <View role="radiogroup" aria-label="Plans" style={styles.plans}>
            {offers.map((offer) => (
              <PlanOption
                key={offer.plan}
                offer={offer}
                isSelected={offer === selectedOffer}
                isDisabled={isPurchasing}
                onSelect={() => setSelectedPlan(offer.plan)}
              />
            ))}
          </View>
          <Text variant="caption" color="textSecondary" align="center">
            {describeRenewalTerms(selectedOffer, storeName)}
          </Text>
        </>
      )}
      <Text variant="captionBold" color="textSecondary" align="center">
        {`Menus, saved menus and ${FREE_KITCHEN_LIMIT} kitchen foods stay free.`}
      </Text>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
});
