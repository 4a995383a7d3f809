export interface Sockets {
  open(url: string): WebSocket;
}
