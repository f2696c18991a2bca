import pg from 'pg';
import { createConnectionOptions } from '../database/createDatabase';

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 15_000;
const QUERY_TIMEOUT_MS = 5_000;

interface ListenerOptions {
  databaseUrl: string;
  channels: string[];
  onNotification(channel: string, payload: string): void;
  /** Called after each connection. Notifications sent while disconnected are lost. */
  onListening(): void;
  onError(error: unknown): void;
}

/** Holds one PostgreSQL connection in LISTEN, and reconnects until it is closed. */
export class NotificationListener {
  private readonly options: ListenerOptions;
  private client: pg.Client | null = null;
  /** The next heartbeat while connected, or the next connection attempt. */
  private timer: NodeJS.Timeout | undefined;

  constructor(options: ListenerOptions) {
    this.options = options;
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      ...createConnectionOptions(this.options.databaseUrl),
      query_timeout: QUERY_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', (error) => this.handleFailure(client, error));
    client.on('notification', ({ channel, payload = '' }) =>
      this.options.onNotification(channel, payload),
    );
    try {
      await client.connect();
      await client.query(this.options.channels.map((channel) => `listen ${channel}`).join(';'));
    } catch (error) {
      this.handleFailure(client, error);
    }
    if (client === this.client) {
      this.timer = setInterval(() => this.sendHeartbeat(client), HEARTBEAT_INTERVAL_MS);
      this.options.onListening();
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = null;
    clearTimeout(this.timer);
    await client?.end();
  }

  /** A connection that only listens would never notice that it is half-open. */
  private sendHeartbeat(client: pg.Client): void {
    client.query('select 1').catch((error: unknown) => this.handleFailure(client, error));
  }

  private handleFailure(client: pg.Client, error: unknown): void {
    if (client === this.client) {
      this.options.onError(error);
      void this.close();
      this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
    }
  }
}
