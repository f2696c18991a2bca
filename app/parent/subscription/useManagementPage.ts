import { useServices } from '../../services/ServicesContext';
import { useAction } from '../../ui/useAction';
import { getStoreName } from './storeName';

/** Returns a function that opens the store's page for changing or cancelling the subscription. */
export function useManagementPage(): () => void {
  const { billing, deviceInfo } = useServices();
  const failureMessage = `Couldn’t open ${getStoreName(deviceInfo)}. Please try again.`;
  return useAction(() => billing.openManagementPage(), failureMessage).run;
}
