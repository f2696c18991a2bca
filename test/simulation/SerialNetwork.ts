import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import type { HttpRequest, SocketHandlers } from '../../app/services/Network';
import { SerialSocket } from './SerialSocket';

/** More messages than this in one step mean that the devices trigger each other without end. */
const MAX_MESSAGE_COUNT = 1000;

export interface SentRequest extends Omit<HttpRequest, 'signal'> {
  deviceName: string;
  path: string;
}

/**
 * Carries every device's traffic to the real server, one message at a time and only in
 * runUntilIdle. The order of events therefore depends on the steps alone, and a seed reproduces.
 */
export class SerialNetwork {
  readonly serverUrl: string;
  private readonly onAcceptedWrite: (request: SentRequest) => Promise<void>;
  private readonly agent = new Agent({ keepAlive: true });
  private readonly tasks: (() => Promise<unknown>)[] = [];
  private readonly writeRequests: SentRequest[] = [];
  private readonly sockets: { deviceName: string; socket: SerialSocket }[] = [];

  constructor(serverUrl: string, onAcceptedWrite: (request: SentRequest) => Promise<void>) {
    this.serverUrl = serverUrl;
    this.onAcceptedWrite = onAcceptedWrite;
  }

  fetch(deviceName: string, url: string, request: HttpRequest) {
    const sentRequest = { ...request, deviceName, path: url.slice(this.serverUrl.length) };
    if (request.method !== 'GET') this.writeRequests.push(sentRequest);
    return new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(request.signal.reason));
      this.tasks.push(() => this.deliverRequest(sentRequest).then(resolve));
    });
  }

  openSocket(deviceName: string, url: string, handlers: SocketHandlers) {
    const socket = new SerialSocket(url, handlers, (task) => this.tasks.push(task));
    this.sockets.push({ deviceName, socket });
    return socket;
  }

  /** Delivers a copy of an earlier write. An offset of 0 is the latest. */
  duplicateRequest(offset: number) {
    const request = this.writeRequests.at(-1 - offset);
    if (request) this.tasks.push(() => this.deliverRequest(request));
  }

  /** Makes the open sockets of deviceName half-open. */
  dropSocketMessages(deviceName: string) {
    for (const entry of this.sockets) {
      if (entry.deviceName === deviceName) entry.socket.isHalfOpen = true;
    }
  }

  /** Waits for the message that the server sends to each socket after a new revision. */
  async forwardAnnouncement() {
    for (const { socket } of this.sockets) {
      if (socket.isAuthenticated) await socket.forwardMessage();
    }
  }

  /** Resolves when every device is waiting for a timer or for a held message. */
  async runUntilIdle() {
    for (let messageCount = 0; messageCount < MAX_MESSAGE_COUNT; messageCount += 1) {
      // A simulated device does no I/O, so it finishes its work within one turn of the event loop.
      await setImmediate();
      const task = this.tasks.shift();
      if (!task) return;
      await task();
    }
    throw new Error(`The devices are not idle after ${MAX_MESSAGE_COUNT} messages`);
  }

  closeConnections() {
    this.agent.destroy();
    this.sockets.splice(0).forEach(({ socket }) => socket.close());
  }

  // node:http, because fetch takes several times the CPU per request.
  private async deliverRequest(request: SentRequest) {
    const { method, path, headers, body } = request;
    const outgoing = createRequest(this.serverUrl + path, { method, headers, agent: this.agent });
    const [response] = await once(outgoing.end(body), 'response');
    const text = await readText(response);
    if (response.statusCode >= 500) throw new Error(`${method} ${path} failed: ${text}`);
    if (response.statusCode === 200 && method !== 'GET') await this.onAcceptedWrite(request);
    return { status: response.statusCode, text: async () => text };
  }
}
