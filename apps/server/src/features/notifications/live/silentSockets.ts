import type { WebSocket } from 'ws';

/** After a restart every phone dials at once, and on a weak signal its hello takes a second or more. */
const MOST_SILENT = 5000;

/** The connections that have yet to say hello. Past the cap, the oldest is dropped. */
export class SilentSockets {
  /** Oldest first. */
  private readonly sockets = new Set<WebSocket>();

  add(socket: WebSocket): void {
    const [oldest] = this.sockets;
    if (oldest && this.sockets.size >= MOST_SILENT) {
      this.sockets.delete(oldest);
      oldest.terminate();
    }
    this.sockets.add(socket);
    // A first frame that is not a hello closes the socket.
    socket.once('message', () => this.sockets.delete(socket));
    socket.once('close', () => this.sockets.delete(socket));
  }
}
