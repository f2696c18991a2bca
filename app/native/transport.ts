import type { Transport } from '../services/Network';

/** WebSocketClass is a parameter because Node 20, where tests run this adapter, has no such global. */
export function createTransport(serverUrl: string, WebSocketClass: typeof WebSocket): Transport {
  return {
    serverUrl,
    fetch: (url, request) => fetch(url, request as RequestInit),
    openSocket(url, handlers) {
      const socket = new WebSocketClass(url);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      socket.onclose = () => handlers.onClose();
      // A close event follows every error event, and reports the failure.
      socket.onerror = () => {};
      return socket;
    },
  };
}
