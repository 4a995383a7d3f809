import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Config } from '#config/config';
import { timedConnection } from './connections';

const RETRY_MS = 1000;

interface Subscriber {
  /** Makes up for what was missed, each time that listening starts. A failure starts it again. */
  onListening(): Promise<void>;
  onMessage(payload: string): void;
  onLost(error: unknown): void;
}

/** Holds a connection of its own on one NOTIFY channel, and replaces it whenever it drops. */
export class DatabaseListener {
  private readonly stopping = new AbortController();
  private listening?: Promise<void>;

  constructor(
    private readonly config: Config,
    private readonly channel: string,
    private readonly subscriber: Subscriber
  ) {}

  start(): void {
    this.listening = this.keepListening();
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.listening;
  }

  private async keepListening(): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      try {
        await this.listenUntilLost();
      } catch (error) {
        if (signal.aborted) return;
        this.subscriber.onLost(error);
        await setTimeout(RETRY_MS, undefined, { signal }).catch(() => undefined);
      }
    }
  }

  private async listenUntilLost(): Promise<void> {
    const { databaseUrl, databaseDeadlines } = this.config;
    const client = new pg.Client({
      ...timedConnection(databaseUrl, databaseDeadlines),
      application_name: `listen ${this.channel}`,
      query_timeout: databaseDeadlines.probeMs,
    });
    const lost = new AbortController();
    client.on('error', (error) => lost.abort(error));
    client.on('notification', ({ payload = '' }) => this.subscriber.onMessage(payload));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(this.channel)}`);
      await this.subscriber.onListening();
      const signal = AbortSignal.any([this.stopping.signal, lost.signal]);
      while (true) {
        await setTimeout(databaseDeadlines.probeMs, undefined, { signal });
        // A link that a firewall or a failover has cut raises no error until it is used.
        await client.query('select 1');
      }
    } finally {
      await client.end();
    }
  }
}
