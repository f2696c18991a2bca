import type { Unsubscribe } from './Unsubscribe';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  headers: Record<string, string>;
  body?: string | Uint8Array;
  signal: AbortSignal;
}

/** The part of the Fetch API's Response that the app uses. */
export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called when the socket closes or fails to open. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Transport {
  /** The server's origin, with no trailing slash. */
  serverUrl: string;
  fetch(url: string, request: HttpRequest): Promise<HttpResponse>;
  /** Returns before any handler is called. */
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

/** The system's view of the network. It only triggers retries; requests decide what is reachable. */
export interface NetworkStatus {
  addListener(listener: (isConnected: boolean) => void): Unsubscribe;
}
