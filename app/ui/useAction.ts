import { useRef, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { useBanner } from './useBanner';

interface Action<Args extends unknown[]> {
  /** Starts the action, unless it is still running. */
  run: (...args: Args) => void;
  isBusy: boolean;
}

/** Runs action from a press. A rejection is logged and shown as a banner with failureMessage. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage = 'That didn’t work. Please try again.',
): Action<Args> {
  const { logger } = useServices();
  const showBanner = useBanner();
  const [isBusy, setIsBusy] = useState(false);
  // A second press can arrive before isBusy has rendered.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      logger.logError('A user action failed', error);
      showBanner({ message: failureMessage });
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { run: (...args) => void runAction(...args), isBusy };
}
