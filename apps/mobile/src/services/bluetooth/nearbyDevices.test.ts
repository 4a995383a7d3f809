import { StandInBluetooth } from '#dev/standIns/bluetooth.ts';
import { findDevice, searchForDevices } from './nearbyDevices';

const { signal } = new AbortController();

const scale = { bleId: 'one', name: 'Larch \0\0', kind: 'weight', memory: [] };

it('reports a device once, without the padding of its name', async () => {
  const found = [];

  await searchForDevices(new StandInBluetooth([scale]), {
    onNearby: (nearby) => found.push(nearby),
    signal,
  });

  expect(found).toEqual([{ bleId: 'one', name: 'Larch', kind: 'weight' }]);
});

it('never takes another device of the same name for the paired one', async () => {
  const paired = { name: 'Larch', kind: 'weight', bleId: 'two', otherBleIds: [] };

  const search = findDevice(new StandInBluetooth([scale]), paired, {
    onNearby() {},
    signal,
  });

  await expect(search).rejects.toMatchObject({ fault: 'notFound' });
});
