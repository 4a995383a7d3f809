import { HEARTBEAT_MS, TOO_MANY_CONNECTIONS } from '@mendalong/shared/contracts/live';
import { LiveConnection } from './liveConnection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connect() {
  const opened = [];
  const open = (url) => {
    opened.push({ url, send: jest.fn(), close: jest.fn() });
    return opened.at(-1);
  };
  const onRestored = jest.fn();
  const live = new LiveConnection(
    { apiUrl: 'https://care.example.test', sockets: { open } },
    { onFrame: jest.fn(), onRestored, onTurnedAway: jest.fn() }
  );
  live.setToken('secret');
  opened[0].onopen();
  return { live, opened, onRestored };
}

it('uses TLS, and keeps the token out of the address', () => {
  expect(connect().opened[0].url).toBe('wss://care.example.test/live');
});

it('replaces a connection that has gone silent', () => {
  const { opened } = connect();

  jest.advanceTimersByTime(3 * HEARTBEAT_MS);

  expect(opened).toHaveLength(2);
});

it('keeps a connection whose heartbeats arrive', () => {
  const { opened } = connect();

  for (let beat = 0; beat < 5; beat++) {
    jest.advanceTimersByTime(HEARTBEAT_MS);
    opened[0].onmessage({ data: '{"kind":"heartbeat"}' });
  }

  expect(opened).toHaveLength(1);
});

it('dials again after the server hangs up', () => {
  const { opened } = connect();

  opened[0].onclose({ code: 1006 });

  jest.advanceTimersByTime(2000);
  expect(opened).toHaveLength(2);
});

it('waits 30 seconds after a newer connection has taken its place', () => {
  const { opened } = connect();

  opened[0].onclose({ code: TOO_MANY_CONNECTIONS });

  jest.advanceTimersByTime(29_999);
  expect(opened).toHaveLength(1);
  jest.advanceTimersByTime(1);
  expect(opened).toHaveLength(2);
});

it('says when a lost connection is back, since signals may have been missed', () => {
  const { opened, onRestored } = connect();
  opened[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(2000);

  opened[1].onmessage({ data: '{"kind":"ready"}' });

  expect(onRestored).toHaveBeenCalledTimes(1);
});

it('does not take its first connection for a restored one', () => {
  const { opened, onRestored } = connect();

  opened[0].onmessage({ data: '{"kind":"ready"}' });

  expect(onRestored).not.toHaveBeenCalled();
});

it('stops dialling once the user has signed out', () => {
  const { live, opened } = connect();
  opened[0].onclose({ code: 1006 });

  live.setToken(null);

  jest.advanceTimersByTime(10 * HEARTBEAT_MS);
  expect(opened).toHaveLength(1);
});
