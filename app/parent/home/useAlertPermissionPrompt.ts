import { useEffect } from 'react';
import type { Push } from '../../services/Push';
import { useServices } from '../../services/ServicesContext';

/** Shows the system's prompt the first time that the parent waits for the child's choices. */
export function useAlertPermissionPrompt(isAwaitingChoice: boolean): void {
  const { push, logger } = useServices();
  useEffect(() => {
    if (!isAwaitingChoice) return;
    requestUndeterminedPermission(push).catch((error: unknown) =>
      logger.logError('Requesting the notification permission failed', error),
    );
  }, [isAwaitingChoice, push, logger]);
}

async function requestUndeterminedPermission(push: Push): Promise<void> {
  if ((await push.getPermission()) === 'undetermined') await push.requestPermission();
}
