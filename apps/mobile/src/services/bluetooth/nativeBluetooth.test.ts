import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

jest.mock('expo-keep-awake');

const WEIGHT_SERVICE = '0000181d-0000-1000-8000-00805f9b34fb';
const scale = { id: 'C4:11', name: null, localName: 'Larch', serviceUUIDs: [WEIGHT_SERVICE] };

// Stands where the library's native half would, so that its JavaScript half runs as on a phone.
const radio = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener() {},
  removeListeners() {},
  createClient: jest.fn(),
  state: jest.fn(async () => 'PoweredOn'),
  startDeviceScan: jest.fn(async () => DeviceEventEmitter.emit('ScanEvent', [null, scale])),
  stopDeviceScan: jest.fn(async () => undefined),
  isDeviceConnected: async () => false,
  connectToDevice: async () => scale,
  discoverAllServicesAndCharacteristicsForDevice: async () => scale,
  servicesForDevice: async () => [],
  monitorCharacteristicForDevice: jest.fn(() => new Promise(() => undefined)),
  cancelTransaction: async () => undefined,
  cancelDeviceConnection: jest.fn(async () => scale),
};
NativeModules.BlePlx = radio;
const { nativeBluetooth } = jest.requireActual('./nativeBluetooth');
const clientsAtLaunch = radio.createClient.mock.calls.length;

const askForPermissions = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
const nativeError = (errorCode) => JSON.stringify({ errorCode });

async function scan() {
  const found = [];
  const { signal } = new AbortController();
  const onFound = (advertisement) => found.push(advertisement);
  await nativeBluetooth.scan({ services: ['181d'], forMs: 0, onFound, signal });
  return found;
}

function connect(fields) {
  const { signal } = new AbortController();
  return nativeBluetooth.connect({
    bleId: scale.id,
    service: '181d',
    onEnd() {},
    signal,
    ...fields,
  });
}

beforeEach(() => jest.clearAllMocks());

it('leaves the radio alone until it is first used', () => {
  expect(clientsAtLaunch).toBe(0);
});

it('reports a device by its advertised name', async () => {
  expect(await scan()).toEqual([{ bleId: scale.id, name: 'Larch', services: [WEIGHT_SERVICE] }]);
});

it('stops scanning when the time is up', async () => {
  await scan();

  expect(radio.stopDeviceScan).toHaveBeenCalledTimes(1);
});

it('keeps the phone awake for a scan, and no longer', async () => {
  await scan();

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['scan']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['scan']]);
});

it('keeps the phone awake while it is connected', async () => {
  await connect();

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['link']]);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('lets the phone sleep once it has hung up', async () => {
  const connection = new AbortController();
  await connect({ signal: connection.signal });

  connection.abort();

  expect(deactivateKeepAwake.mock.calls).toEqual([['link']]);
});

it('waits for a radio that is still starting', async () => {
  radio.state.mockImplementationOnce(async () => {
    setTimeout(() => DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn'));
    return 'Unknown';
  });

  expect(await scan()).toHaveLength(1);
});

it.each([
  ['PoweredOff', 'off'],
  ['Unauthorized', 'denied'],
  ['Unsupported', 'unsupported'],
])('names the state %s', async (state, fault) => {
  radio.state.mockResolvedValueOnce(state);

  await expect(scan()).rejects.toMatchObject({ fault });
});

it('says that location is off when a scan fails for that', async () => {
  radio.startDeviceScan.mockImplementationOnce(async () =>
    DeviceEventEmitter.emit('ScanEvent', [nativeError(601), null])
  );

  await expect(scan()).rejects.toMatchObject({ fault: 'locationOff' });
});

it('hands over a packet as bytes, including those that are no text', async () => {
  const onPacket = jest.fn();
  (await connect({ onPacket })).subscribe('2a9d');
  const transactionId = radio.monitorCharacteristicForDevice.mock.lastCall[3];

  DeviceEventEmitter.emit('ReadEvent', [null, { value: 'AMg3' }, transactionId]);

  expect(onPacket.mock.lastCall).toEqual([
    { characteristic: '2a9d', bytes: Uint8Array.of(0x00, 0xc8, 0x37) },
  ]);
});

it('takes a refused subscription for a failed pairing', async () => {
  radio.monitorCharacteristicForDevice.mockRejectedValueOnce(new Error(nativeError(403)));

  const fault = await new Promise((onEnd) =>
    connect({ onEnd }).then((link) => link.subscribe('2a9d'))
  );

  expect(fault).toBe('notPaired');
});

it('tells of a device that hangs up', async () => {
  const onEnd = jest.fn();
  await connect({ onEnd });

  DeviceEventEmitter.emit('DisconnectionEvent', [null, scale]);

  expect(onEnd).toHaveBeenCalledWith('dropped');
});

it('hangs up when it is told to', async () => {
  const connection = new AbortController();
  await connect({ signal: connection.signal });

  connection.abort();

  expect(radio.cancelDeviceConnection).toHaveBeenCalledWith(scale.id);
});

if (Platform.OS === 'android') {
  it.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('asks at API level %i for %j', async (level, names) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);

    await scan();

    expect(askForPermissions).toHaveBeenCalledWith(
      names.map((name) => `android.permission.${name}`)
    );
  });

  it('is denied when any permission is refused', async () => {
    askForPermissions.mockResolvedValueOnce({ scan: 'granted', connect: 'never_ask_again' });

    await expect(scan()).rejects.toMatchObject({ fault: 'denied' });
  });
}
