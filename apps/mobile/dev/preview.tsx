// Lets the icon font load in a browser.
import 'expo-font';
import { registerRootComponent } from 'expo';
import { version } from '../package.json';
import { App } from '../src/App';
import { runInBackground } from '../src/features/sync/runInBackground';
import { nativeCrypto } from '../src/services/crypto/nativeCrypto';
import type { DeviceServices } from '../src/services/deviceServices';
import { createNativeNetwork } from '../src/services/network/nativeNetwork';
import { nativeSockets } from '../src/services/sockets/nativeSockets';
import { nativeSystem } from '../src/services/system/nativeSystem';
import { createStores } from '../src/store/createStores';
import { StandInBackgroundRuns } from './standIns/backgroundRuns';
import { StandInBluetooth } from './standIns/bluetooth';
import { BrowserVideoPlayer } from './standIns/BrowserVideoPlayer';
import { browserDocuments } from './standIns/documents';
import { StandInHaptics } from './standIns/haptics';
import { StandInKeepAwake } from './standIns/keepAwake';
import { householdDevices } from './standIns/householdDevices';
import { NotificationBanner } from './standIns/NotificationBanner';
import { StandInNotifications } from './standIns/notifications';
import { browserPhotoPicker } from './standIns/photoPicker';
import { StandInReminders } from './standIns/reminders';
import { StandInScreenLock } from './standIns/screenLock';
import { browserShare } from './standIns/share';
import { StandInFileStorage, StandInSecureStore, StandInStorage } from './standIns/storage';
import { TypedDatePicker } from './standIns/TypedDatePicker';
import { StandInMediaFiles } from './standIns/mediaFiles';
import { watchWearersHealthStore } from './standIns/watchWearer';

// Browser tests point each tab at a server of their own.
const apiUrl = sessionStorage.getItem('apiUrl') ?? 'http://localhost:3000';

// Links in messages lead to the preview, but this one is a page of the server's.
if (location.pathname.startsWith('/keep-account/')) location.replace(apiUrl + location.pathname);

// A phone draws no focus ring inside a text field, whose box already shows the focus.
document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');

const notifications = new StandInNotifications();

// To see a fault, type `bluetooth.fault = 'off'` in the browser's console.
const bluetooth = new StandInBluetooth(householdDevices, 1200);
const healthStore = watchWearersHealthStore(Date.now());
// To give the app a background run, type `backgroundRuns.start()` there.
const backgroundRuns = new StandInBackgroundRuns();
// To stay on the lock screen, type `screenLock.outcome = 'refused'` there before the app locks.
const screenLock = new StandInScreenLock();
Object.assign(globalThis, { backgroundRuns, bluetooth, healthStore, screenLock });

// Each browser tab is a phone of its own, so a nurse and a patient can be open side by side.
const device: DeviceServices = {
  apiUrl,
  appVersion: sessionStorage.getItem('appVersion') ?? version,
  backgroundRuns,
  bluetooth,
  crypto: nativeCrypto,
  DatePicker: TypedDatePicker,
  documents: browserDocuments,
  fileStorage: new StandInFileStorage(sessionStorage),
  haptics: new StandInHaptics(),
  keepAwake: new StandInKeepAwake(),
  healthStore,
  network: createNativeNetwork(apiUrl),
  notifications,
  photoPicker: browserPhotoPicker,
  reminders: new StandInReminders(),
  screenLock,
  secureStore: new StandInSecureStore(sessionStorage),
  share: browserShare,
  sockets: nativeSockets,
  storage: new StandInStorage(sessionStorage),
  mediaFiles: new StandInMediaFiles(),
  VideoPlayer: BrowserVideoPlayer,
  system: {
    ...nativeSystem,
    // A browser follows the time zone by itself.
    refreshTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    // A link opens once, as on a phone, rather than again on every reload.
    onLink(listener) {
      listener(location.href);
      history.replaceState(null, '', '/');
      return () => undefined;
    },
  },
};

const stores = createStores(device);
backgroundRuns.define(() => runInBackground(stores));

registerRootComponent(() => (
  <>
    <App stores={stores} />
    <NotificationBanner notifications={notifications} />
  </>
));
