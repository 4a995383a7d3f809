import { StandInSystem } from '#dev/standIns/system.ts';
import { Vault } from '#services/storage/vault.ts';
import { createConnectionStore } from './connection';

function lastHeardAfter(...serverTimes) {
  const device = { system: new StandInSystem() };
  const connection = createConnectionStore(device, new Vault(device));
  for (const serverTime of serverTimes) connection.getState().noteAnswer(serverTime, false);
  return new Date(connection.getState().lastHeardAt).toISOString();
}

it('keeps the later time when one reply overtakes another', () => {
  const heard = lastHeardAfter('2027-03-01T15:00:09.000Z', '2027-03-01T15:00:01.000Z');

  expect(heard).toBe('2027-03-01T15:00:09.000Z');
});

it('follows a server whose clock was set back', () => {
  const heard = lastHeardAfter('2027-03-01T16:00:00.000Z', '2027-03-01T15:00:00.000Z');

  expect(heard).toBe('2027-03-01T15:00:00.000Z');
});
