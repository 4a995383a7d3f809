import { fromByteArray, toByteArray } from 'base64-js';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { PermissionsAndroid, Platform } from 'react-native';
import {
  BleError,
  BleErrorCode,
  BleManager,
  fullUUID,
  ScanMode,
  State,
  type Subscription,
} from 'react-native-ble-plx';
import {
  BluetoothError,
  type Bluetooth,
  type BluetoothFault,
  type Link,
  type LinkRequest,
  type ScanRequest,
} from './bluetooth';
import { whenAborted } from './whenAborted';

const CONNECT_TIMEOUT_MS = 20_000;
const ANDROID_12 = 31;

const FAULT_OF_STATE: Partial<Record<State, BluetoothFault>> = {
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

const FAULT_OF_CODE: Partial<Record<BleErrorCode, BluetoothFault>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.ScanStartFailed]: 'notFound',
  [BleErrorCode.ServiceNotFound]: 'notStandard',
  [BleErrorCode.CharacteristicNotFound]: 'notStandard',
  // This is how a device answers a phone whose pairing was refused, or which it has forgotten.
  [BleErrorCode.CharacteristicNotifyChangeFailed]: 'notPaired',
  [BleErrorCode.CharacteristicWriteFailed]: 'notPaired',
};

let createdManager: BleManager | undefined;

/** Made on first use, because making it is what brings up the permission prompt on iOS. */
function manager(): BleManager {
  createdManager ??= new BleManager();
  return createdManager;
}

/** Keeps the screen on, because a phone that locked while a cuff inflated would suspend the app. */
export const nativeBluetooth: Bluetooth = {
  async scan(request) {
    if (!(await requestAndroidPermissions())) throw new BluetoothError('denied');
    const fault = FAULT_OF_STATE[await settledState()];
    if (fault) throw new BluetoothError(fault);
    if (!request.signal.aborted) await runScan(request).catch(rethrow);
  },

  connect: (request) => openLink(request).catch(rethrow),
};

async function requestAndroidPermissions(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const answers = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION]
  );
  return Object.values(answers).every((answer) => answer === RESULTS.GRANTED);
}

/** The state is unknown while the radio starts, and on iOS until the prompt is answered. */
function settledState(): Promise<State> {
  return new Promise((resolve) => {
    const subscription = manager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

async function runScan({ services, forMs, onFound, signal }: ScanRequest): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  void activateKeepAwakeAsync('scan');
  try {
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(resolve, forMs);
      whenAborted(signal, () => resolve());
      // Android's default mode listens a tenth of the time, and a scale is awake for only seconds.
      const options = { scanMode: ScanMode.LowLatency };
      manager()
        .startDeviceScan(services.map(fullUUID), options, (error, found) => {
          if (error) reject(error);
          if (!found) return;
          const name = found.localName ?? found.name;
          onFound({ bleId: found.id, name, services: found.serviceUUIDs ?? [] });
        })
        .catch(reject);
    });
  } finally {
    clearTimeout(timer);
    void deactivateKeepAwake('scan');
    await manager().stopDeviceScan();
  }
}

async function openLink({ bleId, service, onPacket, onEnd, signal }: LinkRequest): Promise<Link> {
  if (signal.aborted) throw new BluetoothError('dropped');
  const subscriptions: Subscription[] = [];
  void activateKeepAwakeAsync('link');
  whenAborted(signal, () => {
    void deactivateKeepAwake('link');
    subscriptions.forEach((subscription) => subscription.remove());
    // This rejects where the device has hung up first, as most do.
    manager()
      .cancelDeviceConnection(bleId)
      .catch(() => undefined);
  });

  const device = await manager().connectToDevice(bleId, { timeout: CONNECT_TIMEOUT_MS });
  subscriptions.push(device.onDisconnected((error) => onEnd(faultOfBleError(error))));
  await device.discoverAllServicesAndCharacteristics();

  return {
    subscribe(characteristic) {
      const monitor = device.monitorCharacteristicForService(
        fullUUID(service),
        fullUUID(characteristic),
        (error, changed) => {
          if (error) onEnd(faultOfBleError(error));
          else if (changed?.value) onPacket({ characteristic, bytes: toByteArray(changed.value) });
        }
      );
      subscriptions.push(monitor);
    },

    async write(characteristic, bytes) {
      await device
        .writeCharacteristicWithResponseForService(
          fullUUID(service),
          fullUUID(characteristic),
          fromByteArray(bytes)
        )
        .catch(rethrow);
    },
  };
}

function faultOfBleError(error: unknown): BluetoothFault {
  const known = error instanceof BleError ? FAULT_OF_CODE[error.errorCode] : undefined;
  return known ?? 'dropped';
}

function rethrow(error: unknown): never {
  throw new BluetoothError(faultOfBleError(error));
}
