import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { version } from './package.json';
import { App } from './src/App';
import { runInBackground } from './src/features/sync/runInBackground';
import { nativeBackgroundRuns } from './src/services/backgroundRuns/nativeBackgroundRuns';
import { nativeBluetooth } from './src/services/bluetooth/nativeBluetooth';
import { nativeCrypto } from './src/services/crypto/nativeCrypto';
import { NativeDatePicker } from './src/services/datePicker/NativeDatePicker';
import { nativeDocuments } from './src/services/documents/nativeDocuments';
import { nativeHaptics } from './src/services/haptics/nativeHaptics';
import { nativeHealthStore } from './src/services/healthStore/nativeHealthStore';
import { nativeKeepAwake } from './src/services/keepAwake/nativeKeepAwake';
import { createNativeNetwork } from './src/services/network/nativeNetwork';
import { createNativeNotifications } from './src/services/notifications/nativeNotifications';
import { nativePhotoPicker } from './src/services/photoPicker/nativePhotoPicker';
import { nativeReminders } from './src/services/reminders/nativeReminders';
import { nativeScreenLock } from './src/services/screenLock/nativeScreenLock';
import { nativeSecureStore } from './src/services/secureStore/nativeSecureStore';
import { nativeShare } from './src/services/share/nativeShare';
import { nativeSockets } from './src/services/sockets/nativeSockets';
import { nativeFileStorage } from './src/services/storage/nativeFileStorage';
import { nativeStorage } from './src/services/storage/nativeStorage';
import { nativeSystem } from './src/services/system/nativeSystem';
import { nativeMediaFiles } from './src/services/mediaFiles/nativeMediaFiles';
import { NativeVideoPlayer } from './src/services/videoPlayer/NativeVideoPlayer';
import { createStores } from './src/store/createStores';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

const device = {
  apiUrl,
  appVersion: version,
  backgroundRuns: nativeBackgroundRuns,
  bluetooth: nativeBluetooth,
  crypto: nativeCrypto,
  DatePicker: NativeDatePicker,
  documents: nativeDocuments,
  fileStorage: nativeFileStorage,
  haptics: nativeHaptics,
  healthStore: nativeHealthStore,
  keepAwake: nativeKeepAwake,
  network: createNativeNetwork(apiUrl),
  notifications: createNativeNotifications(),
  photoPicker: nativePhotoPicker,
  reminders: nativeReminders,
  screenLock: nativeScreenLock,
  secureStore: nativeSecureStore,
  share: nativeShare,
  sockets: nativeSockets,
  storage: nativeStorage,
  system: nativeSystem,
  mediaFiles: nativeMediaFiles,
  VideoPlayer: NativeVideoPlayer,
};

const stores = createStores(device);
device.backgroundRuns.define(() => runInBackground(stores));

registerRootComponent(() => createElement(App, { stores }));
