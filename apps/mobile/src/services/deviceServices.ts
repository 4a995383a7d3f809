import type { BackgroundRuns } from './backgroundRuns/backgroundRuns';
import type { Bluetooth } from './bluetooth/bluetooth';
import type { Crypto } from './crypto/crypto';
import type { DatePicker } from './datePicker/datePicker';
import type { Documents } from './documents/documents';
import type { Haptics } from './haptics/haptics';
import type { HealthStore } from './healthStore/healthStore';
import type { KeepAwake } from './keepAwake/keepAwake';
import type { Network } from './network/network';
import type { Notifications } from './notifications/notifications';
import type { PhotoPicker } from './photoPicker/photoPicker';
import type { Reminders } from './reminders/reminders';
import type { ScreenLock } from './screenLock/screenLock';
import type { SecureStore } from './secureStore/secureStore';
import type { Share } from './share/share';
import type { Sockets } from './sockets/sockets';
import type { FileStorage, Storage } from './storage/storage';
import type { System } from './system/system';
import type { MediaFiles } from './mediaFiles/mediaFiles';
import type { VideoPlayer } from './videoPlayer/videoPlayer';

/** Everything that the app needs from the phone. The entry point hands it in. */
export interface DeviceServices {
  apiUrl: string;
  appVersion: string;
  backgroundRuns: BackgroundRuns;
  bluetooth: Bluetooth;
  crypto: Crypto;
  DatePicker: DatePicker;
  documents: Documents;
  fileStorage: FileStorage;
  haptics: Haptics;
  healthStore: HealthStore;
  keepAwake: KeepAwake;
  network: Network;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  reminders: Reminders;
  screenLock: ScreenLock;
  secureStore: SecureStore;
  share: Share;
  sockets: Sockets;
  storage: Storage;
  system: System;
  mediaFiles: MediaFiles;
  VideoPlayer: VideoPlayer;
}
