import {
  APP_TOO_OLD,
  HEARTBEAT_MS,
  LIVE_PATH,
  NOT_SIGNED_IN,
  readJson,
  serverFrameSchema,
  TOO_MANY_CONNECTIONS,
  type PhoneFrame,
  type ServerFrame,
} from '@mendalong/shared/contracts/live';
import type { DeviceServices } from '../deviceServices';
import { retryWaitMs } from './retryWait';

const LONGEST_SILENCE_MS = 2 * HEARTBEAT_MS + 5000;
// Shorter than the wait before an alert falls back to SMS.
const LONGEST_RETRY_MS = 30_000;

interface Listener {
  onFrame(frame: ServerFrame): void;
  /** A lost connection is back. Any signal that was sent in between has been missed. */
  onRestored(): void;
  onTurnedAway(): void;
}

/** Keeps one WebSocket to the server open for as long as it has a token. */
export class LiveConnection {
  private token: string | null = null;
  private socket?: WebSocket;
  private isOpen = false;
  private wasLost = false;
  private failuresInARow = 0;
  private nextTry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly device: Pick<DeviceServices, 'apiUrl' | 'appVersion' | 'sockets'>,
    private readonly listener: Listener
  ) {}

  setToken(token: string | null): void {
    if (token === this.token) return;
    this.token = token;
    this.reconnect();
  }

  reconnect(): void {
    this.hangUp();
    if (this.token !== null) this.dial(this.token);
  }

  /** A confirmation that cannot be sent is not lost: the server repeats its push on reconnecting. */
  send(frame: PhoneFrame): void {
    if (this.isOpen) this.socket?.send(JSON.stringify(frame));
  }

  private dial(token: string): void {
    const socket = this.device.sockets.open(this.device.apiUrl.replace(/^http/, 'ws') + LIVE_PATH);
    this.socket = socket;
    this.reconnectAfter(LONGEST_SILENCE_MS);

    socket.onopen = () => {
      this.isOpen = true;
      this.send({ kind: 'hello', token, appVersion: this.device.appVersion });
    };
    socket.onmessage = ({ data }) => this.receive(String(data));
    // A close follows every error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      this.isOpen = false;
      // Coming straight back would push out another of this user's phones, which would do the same.
      const wasPushedOut = code === TOO_MANY_CONNECTIONS;
      this.reconnectAfter(
        wasPushedOut ? LONGEST_RETRY_MS : retryWaitMs(this.failuresInARow, LONGEST_RETRY_MS)
      );
      this.failuresInARow += 1;
      if (code === NOT_SIGNED_IN || code === APP_TOO_OLD) this.listener.onTurnedAway();
    };
  }

  private receive(text: string): void {
    // A lost signal closes nothing, so only the missing heartbeats show it.
    this.reconnectAfter(LONGEST_SILENCE_MS);
    const frame = readJson(serverFrameSchema, text);
    if (frame?.kind === 'ready') this.noteReady();
    if (frame) this.listener.onFrame(frame);
  }

  private noteReady(): void {
    if (this.wasLost) this.listener.onRestored();
    this.wasLost = false;
    this.failuresInARow = 0;
  }

  private reconnectAfter(waitMs: number): void {
    clearTimeout(this.nextTry);
    this.nextTry = setTimeout(() => {
      this.wasLost = true;
      this.reconnect();
    }, waitMs);
  }

  private hangUp(): void {
    clearTimeout(this.nextTry);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
    this.isOpen = false;
  }
}
