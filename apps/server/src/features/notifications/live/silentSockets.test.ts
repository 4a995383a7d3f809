import { EventEmitter } from 'node:events';
import { expect, it, vi } from 'vitest';
import { SilentSockets } from './silentSockets';

function open(silent, count) {
  return Array.from({ length: count }, () => {
    const socket = Object.assign(new EventEmitter(), { terminate: vi.fn() });
    silent.add(socket);
    return socket;
  });
}

const droppedAmong = (sockets) =>
  sockets.filter(({ terminate }) => terminate.mock.calls.length > 0);

it('drops only the oldest when one more than 5,000 are silent', () => {
  const sockets = open(new SilentSockets(), 5001);

  expect(droppedAmong(sockets)).toEqual([sockets[0]]);
});

it.each(['message', 'close'])('stops counting a socket after its first %s', (event) => {
  const silent = new SilentSockets();
  const sockets = open(silent, 5000);

  sockets[1].emit(event);
  open(silent, 1);

  expect(droppedAmong(sockets)).toEqual([]);
});
