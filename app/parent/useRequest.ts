import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { NetworkError } from '../sync/errors';

type RequestState<Result> =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; result: Result };

/**
 * Loads data that is never stored. Calls sendRequest on mount, on reload, and when the network
 * returns after a failure. Returns the state and the reload function.
 */
export function useRequest<Result>(
  sendRequest: () => Promise<Result>,
): [RequestState<Result>, () => void] {
  const { logger, networkStatus } = useServices();
  const [state, setState] = useState<RequestState<Result>>({ status: 'loading' });
  const sendLatestRequest = useEffectEvent(sendRequest);

  useEffect(() => {
    if (state.status !== 'loading') return;
    sendLatestRequest().then(
      (result) => setState({ status: 'loaded', result }),
      (error: unknown) => {
        if (!(error instanceof NetworkError)) logger.logError('A screen request failed', error);
        setState({ status: 'failed' });
      },
    );
  }, [state.status, logger]);

  const handleNetworkChange = useEffectEvent((isConnected: boolean) => {
    if (isConnected && state.status === 'failed') setState({ status: 'loading' });
  });
  useEffect(
    () => networkStatus.addListener((isConnected) => handleNetworkChange(isConnected)),
    [networkStatus],
  );

  return [state, () => setState({ status: 'loading' })];
}
