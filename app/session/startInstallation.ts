import type { Services } from '../services/Services';
import { createRetryingTask } from '../sync/retryingTask';
import { revokeRetiredDevices } from './endSession';
import { openInstallation, type Installation } from './installation';

export interface RunningInstallation extends Installation {
  close(): Promise<void>;
}

/** Opens the installation, and revokes signed-out credentials whenever the server is reachable. */
export async function startInstallation(
  services: Services,
  onChange: () => void,
): Promise<RunningInstallation> {
  const installation = await openInstallation(services);
  const revocationTask = createRetryingTask(services, 'revocation', () =>
    revokeRetiredDevices(installation),
  );
  const subscriptions = [
    installation.store.addListener(onChange),
    installation.store.addListener(() => void revocationTask.trigger()),
    services.networkStatus.addListener(() => void revocationTask.trigger()),
  ];
  void revocationTask.trigger();
  return {
    ...installation,
    async close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      installation.http.close();
      await revocationTask.stop();
      await installation.store.close();
    },
  };
}
