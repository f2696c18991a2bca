import type {
  HttpRequest,
  HttpResponse,
  NetworkStatus,
  Socket,
  SocketHandlers,
  Transport,
} from '../../app/services/Network';
import type { Unsubscribe } from '../../app/services/Unsubscribe';
import { createListenerSet } from './listenerSet';
import { applyFault, createNetworkError, type NetworkFault } from './networkFault';

export interface FakeNetwork {
  transport: Transport;
  networkStatus: NetworkStatus;
  /** Every request that the app attempted, whether or not it arrived. */
  requests: { method: HttpRequest['method']; path: string }[];
  isOffline(): boolean;
  setOffline(isOffline: boolean): void;
  /** Closes and refuses WebSockets, and leaves HTTP working. */
  setSocketsBlocked(areSocketsBlocked: boolean): void;
  /** The result removes the fault and releases the messages that it holds. */
  addFault(fault: NetworkFault): Unsubscribe;
  removeFaults(): void;
}

interface ActiveFault extends NetworkFault {
  requestCount: number;
  removal: Promise<void>;
}

/** Wraps a real transport with an offline switch and fault injection. */
export function createFakeNetwork(realTransport: Transport): FakeNetwork {
  const statusListeners = createListenerSet<boolean>();
  const requests: FakeNetwork['requests'] = [];
  const sockets = new Set<Socket>();
  const removeCallbackByFault = new Map<ActiveFault, Unsubscribe>();
  let isOffline = false;
  let areSocketsBlocked = false;

  function findFault(method: HttpRequest['method'], path: string): ActiveFault | undefined {
    return [...removeCallbackByFault.keys()].find(
      (fault) =>
        fault.requestCount > 0 &&
        (fault.method ?? method) === method &&
        (fault.pathPattern?.test(path) ?? true),
    );
  }

  async function fetch(url: string, request: HttpRequest): Promise<HttpResponse> {
    const path = url.slice(realTransport.serverUrl.length);
    requests.push({ method: request.method, path });
    if (isOffline || request.signal.aborted) {
      throw createNetworkError();
    }
    const fault = findFault(request.method, path);
    if (!fault) {
      return realTransport.fetch(url, request);
    }
    fault.requestCount -= 1;
    // A held request still arrives after the client has aborted it, as on a real network.
    const detachedRequest = { ...request, signal: new AbortController().signal };
    const sendRequest = (): Promise<HttpResponse> => realTransport.fetch(url, detachedRequest);
    return new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(createNetworkError()));
      applyFault(fault.effect, fault.removal, sendRequest).then(resolve, reject);
    });
  }

  function openSocket(url: string, handlers: SocketHandlers): Socket {
    if (isOffline || areSocketsBlocked) {
      void Promise.resolve().then(handlers.onClose);
      return { send() {}, close() {} };
    }
    const socket = realTransport.openSocket(url, {
      ...handlers,
      onClose() {
        sockets.delete(socket);
        handlers.onClose();
      },
    });
    sockets.add(socket);
    return socket;
  }

  function closeUnreachableSockets(): void {
    if (isOffline || areSocketsBlocked) {
      sockets.forEach((socket) => socket.close());
    }
  }

  function addFault(fault: NetworkFault): Unsubscribe {
    let resolveRemoval: () => void;
    const removal = new Promise<void>((resolve) => (resolveRemoval = resolve));
    const activeFault = { requestCount: Infinity, ...fault, removal };
    function removeFault(): void {
      removeCallbackByFault.delete(activeFault);
      resolveRemoval();
    }
    removeCallbackByFault.set(activeFault, removeFault);
    return removeFault;
  }

  return {
    transport: { serverUrl: realTransport.serverUrl, fetch, openSocket },
    networkStatus: { addListener: statusListeners.addListener },
    requests,
    isOffline: () => isOffline,
    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
      closeUnreachableSockets();
      statusListeners.notifyListeners(!isOffline);
    },
    setSocketsBlocked(nextAreSocketsBlocked) {
      areSocketsBlocked = nextAreSocketsBlocked;
      closeUnreachableSockets();
    },
    addFault,
    removeFaults: () => removeCallbackByFault.forEach((removeFault) => removeFault()),
  };
}
