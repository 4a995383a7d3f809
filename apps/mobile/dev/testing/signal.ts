import { portOf } from '@mendalong/server/dev/ports';
import { EventEmitter, once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** `oneWay` delivers each request and loses its reply. `stalled` takes requests and never answers. */
export type Reception = 'good' | 'none' | 'oneWay' | 'stalled';

/** A relay between one phone and the server, which fails in the ways that a mobile signal does. */
export class Signal {
  /** Such as `POST /sync`, for each request that reached the server. */
  readonly requests: string[] = [];
  /** One such request, which never gets its reply even while the others do. */
  lostRequest?: string;
  /** One such request, which hangs with no reply while the others get theirs. */
  stalledRequest?: string;
  /** A request that holds these words never reaches the server, as behind a firewall. */
  forbiddenWords?: string;
  private reception: Reception = 'good';
  private readonly arrivals = new EventEmitter();
  private readonly sockets = new Set<Socket>();
  private readonly relay = createServer((socket) => this.carry(socket));

  constructor(private readonly serverUrl: URL) {}

  async open(): Promise<string> {
    await once(this.relay.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${portOf(this.relay)}`;
  }

  set(reception: Reception): void {
    this.reception = reception;
    this.sockets.forEach((socket) => socket.destroy());
  }

  /** Resolves as the next such request passes, before it has a reply. */
  async untilRequest(request: string): Promise<void> {
    await once(this.arrivals, request);
  }

  close(): void {
    this.set('none');
    this.relay.close();
  }

  private carry(phone: Socket): void {
    this.track(phone);
    if (this.reception === 'none') phone.destroy();
    if (this.reception === 'none' || this.reception === 'stalled') return;

    const server = this.track(connect(Number(this.serverUrl.port), this.serverUrl.hostname));
    phone.on('data', (bytes) => {
      if (this.forbiddenWords && bytes.includes(this.forbiddenWords)) {
        server.destroy();
        phone.destroy();
        return;
      }
      const [request] = bytes.toString().match(/^[A-Z]+ \/[^\s?]*/) ?? [];
      if (!request) return;
      this.requests.push(request);
      this.arrivals.emit(request);
      if (request === this.lostRequest) phone.destroy();
      if (request === this.stalledRequest) server.unpipe(phone);
    });
    phone.pipe(server);
    if (this.reception === 'good') server.pipe(phone);
    else server.once('data', () => phone.destroy());
  }

  private track(socket: Socket): Socket {
    this.sockets.add(socket);
    return socket
      .setNoDelay()
      .on('error', () => socket.destroy())
      .on('close', () => this.sockets.delete(socket));
  }
}
