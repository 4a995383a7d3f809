import type { Sockets } from './sockets';

export const nativeSockets: Sockets = {
  open: (url) => new WebSocket(url),
};
