import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { z } from 'zod';

/** Carries a server's connections to the test's PostgreSQL, until the test makes it fall silent. */
export class Relay {
  /** The database's address by way of the relay. */
  databaseUrl = '';
  private readonly sockets: Socket[] = [];
  private readonly silenced: Socket[] = [];
  private isSilent = false;

  private constructor(private readonly directUrl: string) {}

  static async start(databaseUrl: string): Promise<Relay> {
    const relay = new Relay(databaseUrl);
    const listener = createServer({ allowHalfOpen: true, noDelay: true }, (socket) =>
      relay.carry(socket)
    );
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void listener.close());

    const url = new URL(databaseUrl);
    url.host = `127.0.0.1:${z.object({ port: z.int() }).parse(listener.address()).port}`;
    url.searchParams.delete('host');
    relay.databaseUrl = url.href;
    return relay;
  }

  /** As in a power cut: nothing more passes either way, and neither end sees its connection close. */
  fallSilent(): void {
    this.isSilent = true;
    this.silenced.push(...this.sockets.map((socket) => socket.unpipe()));
    onTestFinished(() => this.hangUp());
  }

  /** As after a failover: the old connections stay silent. */
  carryNewConnections(): void {
    this.isSilent = false;
  }

  /** Closes the silent connections, which frees their locks, and carries new ones again. */
  async hangUp(): Promise<void> {
    this.carryNewConnections();
    this.silenced.forEach((socket) => socket.destroy());
    // Otherwise a server that is stopped next would print each query that it had not yet seen fail.
    await setTimeout(20);
  }

  private carry(fromServer: Socket): void {
    fromServer.on('error', () => undefined);
    if (this.isSilent) {
      this.silenced.push(fromServer);
      return;
    }
    const toDatabase = this.connectToDatabase().on('error', () => undefined);
    fromServer.pipe(toDatabase).pipe(fromServer);
    this.sockets.push(fromServer, toDatabase);
  }

  private connectToDatabase(): Socket {
    const { host, port } = new pg.Client(this.directUrl);
    if (host.startsWith('/')) return connect(`${host}/.s.PGSQL.${port}`);
    return connect({ host, port, noDelay: true });
  }
}
