import {
  LIVE_PATH,
  serverFrameSchema,
  type PhoneFrame,
  type ServerFrame,
} from '@mendalong/shared/contracts/live';
import type { Push } from '@mendalong/shared/contracts/pushes';
import { once } from 'node:events';
import { globalAgent } from 'node:https';
import { WebSocket } from 'ws';
import type { Person } from './client';

/** A real WebSocket to the server, doing what a phone's would. */
export class LiveClient {
  readonly frames: ServerFrame[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;

  private constructor(readonly socket: WebSocket) {
    socket.on('message', (bytes: Buffer) => {
      this.frames.push(serverFrameSchema.parse(JSON.parse(bytes.toString())));
    });
    this.closed = new Promise((resolve) => socket.once('close', resolve));
  }

  /** It has not said hello yet. */
  static async open(apiUrl: string): Promise<LiveClient> {
    // ws does not go through the global agent, so it has to be told which certificate that trusts.
    const { ca } = globalAgent.options;
    const headers = { 'x-forwarded-proto': 'https' };
    const client = new LiveClient(new WebSocket(apiUrl + LIVE_PATH, { ca, headers }));
    await once(client.socket, 'open');
    return client;
  }

  static async connect(person: Person, apiUrl = person.apiUrl): Promise<LiveClient> {
    const client = await LiveClient.open(apiUrl);
    client.send({ kind: 'hello', token: person.signedIn.token });
    await client.frame('ready');
    return client;
  }

  get pushes(): Push[] {
    return this.frames.flatMap((frame) => (frame.kind === 'push' ? frame.push : []));
  }

  send(frame: PhoneFrame): void {
    this.socket.send(JSON.stringify(frame));
  }

  /** Waits for the first frame of this kind. */
  frame(kind: ServerFrame['kind']): Promise<ServerFrame> {
    return this.arrivalOf(() => this.frames.find((frame) => frame.kind === kind));
  }

  firstPush(): Promise<Push> {
    return this.arrivalOf(() => this.pushes[0]);
  }

  pushAbout(enrolmentId: string): Promise<Push> {
    const isAbout = ({ target }: Push): boolean =>
      target.screen === 'patient' && target.enrolmentId === enrolmentId;
    return this.arrivalOf(() => this.pushes.find(isAbout));
  }

  private async arrivalOf<Item>(find: () => Item | undefined): Promise<Item> {
    const item = find();
    if (item) return item;
    await once(this.socket, 'message');
    return this.arrivalOf(find);
  }
}
