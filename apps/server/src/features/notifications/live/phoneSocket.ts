import { isTooOld } from '@mendalong/shared/contracts/appVersion';
import {
  APP_TOO_OLD,
  NOT_SIGNED_IN,
  phoneFrameSchema,
  readJson,
  TOO_MANY_CONNECTIONS,
} from '@mendalong/shared/contracts/live';
import type { WebSocket } from 'ws';
import type { SessionsService } from '#access/sessions.service';
import type { SignedInUser } from '#access/signedInUser';
import type { Logger } from '#services/logger';
import type { ConnectedPhone } from './connectedPhones';
import type { LiveService } from './live.service';

const HELLO_WAIT_MS = 15_000;
const GOODBYE_WAIT_MS = 2000;
const POLICY_VIOLATION = 1008;

/** One WebSocket, from its opening to its closing. It is sent nothing until it has said hello. */
export class PhoneSocket {
  private hasSaidHello = false;
  private user?: SignedInUser;

  constructor(
    private readonly socket: WebSocket,
    private readonly live: LiveService,
    private readonly sessions: SessionsService,
    private readonly logger: Logger
  ) {}

  serve(): void {
    const helloWait = setTimeout(() => {
      if (!this.hasSaidHello) this.socket.terminate();
    }, HELLO_WAIT_MS);
    this.socket.on('close', () => clearTimeout(helloWait));
    this.socket.on('error', (error) => this.logger.error('Live frame refused', error));
    this.socket.on('message', (bytes: Buffer) => {
      this.receive(bytes.toString()).catch((error: unknown) => {
        this.logger.error('Live connection failed', error);
        this.socket.terminate();
      });
    });
  }

  private async receive(text: string): Promise<void> {
    if (this.socket.readyState !== this.socket.OPEN) return;
    const frame = readJson(phoneFrameSchema, text);
    if (frame?.kind === 'hello' && !this.hasSaidHello) {
      await this.admit(frame.token, frame.appVersion);
    } else if (frame?.kind === 'shown' && this.user) {
      await this.live.noteShown(this.user, frame.pushId);
    } else {
      this.hangUp(POLICY_VIOLATION);
    }
  }

  private async admit(token: string, appVersion?: string): Promise<void> {
    this.hasSaidHello = true;
    // Such an app cannot open an alert, so it must not confirm the push and call off the SMS.
    if (isTooOld(appVersion)) return this.hangUp(APP_TOO_OLD);
    this.user = await this.sessions.userFor(token);
    if (!this.user) return this.hangUp(NOT_SIGNED_IN);
    // The phone may have hung up while its token was being looked up.
    if (this.socket.readyState !== this.socket.OPEN) return;

    const phone: ConnectedPhone = {
      user: this.user,
      send: (frame) => this.socket.send(JSON.stringify(frame)),
      turnAway: () => this.hangUp(NOT_SIGNED_IN),
      giveWay: () => this.hangUp(TOO_MANY_CONNECTIONS),
    };
    this.socket.on('close', () => this.live.forget(phone));
    await this.live.welcome(phone);
  }

  /** Left to itself, ws would keep the socket for 30 seconds if the other end does not answer. */
  private hangUp(code: number): void {
    this.socket.close(code);
    setTimeout(() => this.socket.terminate(), GOODBYE_WAIT_MS).unref();
  }
}
