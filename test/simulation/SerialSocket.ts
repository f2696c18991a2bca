import { on, once } from 'node:events';
import { WebSocket } from 'ws';
import type { Socket, SocketHandlers } from '../../app/services/Network';

const MESSAGE_TIMEOUT_MS = 30_000;

type EnqueueTask = (task: () => Promise<void>) => void;

/** A real WebSocket whose events reach the app only through the tasks of a SerialNetwork. */
export class SerialSocket implements Socket {
  /** While true, nothing passes in either direction, and neither end is told. */
  isHalfOpen = false;
  isAuthenticated = false;
  private isClosed = false;
  private readonly handlers: SocketHandlers;
  private readonly enqueueTask: EnqueueTask;
  private webSocket?: WebSocket;
  private messages?: AsyncIterator<[Buffer]>;

  constructor(url: string, handlers: SocketHandlers, enqueueTask: EnqueueTask) {
    this.handlers = handlers;
    this.enqueueTask = enqueueTask;
    enqueueTask(async () => {
      if (this.isClosed) return;
      this.webSocket = new WebSocket(url);
      this.messages = on(this.webSocket, 'message', { close: ['close'] });
      await once(this.webSocket, 'open');
      handlers.onOpen();
    });
  }

  /** The server answers each message with one message, or closes the socket. */
  send(text: string) {
    this.enqueueTask(async () => {
      if (this.isClosed || this.isHalfOpen) return;
      this.webSocket.send(text);
      await this.forwardMessage();
    });
  }

  close() {
    if (this.isClosed) return;
    this.isClosed = true;
    this.isAuthenticated = false;
    this.webSocket?.terminate();
    if (!this.isHalfOpen) queueMicrotask(this.handlers.onClose);
  }

  /** Waits for the server's next message, or for it to close the socket. */
  async forwardMessage() {
    const timeout = setTimeout(() => {
      this.webSocket.emit('error', new Error(`No socket message in ${MESSAGE_TIMEOUT_MS} ms`));
    }, MESSAGE_TIMEOUT_MS);
    const { done, value } = await this.messages.next().finally(() => clearTimeout(timeout));
    if (done) return this.close();
    this.isAuthenticated = true;
    if (!this.isHalfOpen) this.handlers.onMessage(String(value[0]));
  }
}
