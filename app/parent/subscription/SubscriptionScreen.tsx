import type { ReactElement } from 'react';
import type { ScreenProps } from '../navigation/routes';
import { PlansView } from './PlansView';
import { SubscribedView } from './SubscribedView';
import { useAccess } from './useAccess';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactElement {
  const { isSubscribed } = useAccess();

  function closeScreen(): void {
    // A purchase can complete after the parent has left this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return isSubscribed ? (
    <SubscribedView onClose={closeScreen} />
  ) : (
    <PlansView onClose={closeScreen} />
  );
}
