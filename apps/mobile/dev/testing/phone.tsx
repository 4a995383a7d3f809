import type { Person } from '@mendalong/server/dev/people/client';
import type { TestServer } from '@mendalong/server/dev/testing/testServer';
import { profileSchema, type Profile } from '@mendalong/shared/contracts/profile';
import type { InitialState } from '@react-navigation/native';
import { act, render, waitFor, type RenderResult } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { version } from '../../package.json';
import { App } from '../../src/App';
import { runInBackground } from '../../src/features/sync/runInBackground';
import { Vault } from '../../src/services/storage/vault';
import { NativeVideoPlayer } from '../../src/services/videoPlayer/NativeVideoPlayer';
import { createStores, type Stores } from '../../src/store/createStores';
import { StandInBackgroundRuns } from '../standIns/backgroundRuns';
import { StandInBluetooth } from '../standIns/bluetooth';
import { StandInDocuments } from '../standIns/documents';
import { StandInHaptics } from '../standIns/haptics';
import { StandInKeepAwake } from '../standIns/keepAwake';
import { StandInHealthStore } from '../standIns/healthStore';
import { StandInNetwork } from '../standIns/network';
import { nodeCrypto } from '../standIns/nodeCrypto';
import { StandInNotifications } from '../standIns/notifications';
import { StandInPhotoPicker } from '../standIns/photoPicker';
import { StandInReminders } from '../standIns/reminders';
import { StandInScreenLock } from '../standIns/screenLock';
import { StandInShare } from '../standIns/share';
import { StandInFileStorage, StandInSecureStore, StandInStorage } from '../standIns/storage';
import { StandInSystem } from '../standIns/system';
import { TypedDatePicker } from '../standIns/TypedDatePicker';
import { StandInMediaFiles } from '../standIns/mediaFiles';
import { navigationStateOf, type ScreenStack } from './screenStack';
import { Signal, type Reception } from './signal';

const phonesInUse: Phone[] = [];

/** A phone made of stand-ins. Its disk outlives the app, as a real one does. */
export class Phone {
  readonly device = {
    apiUrl: '',
    appVersion: version,
    backgroundRuns: new StandInBackgroundRuns(),
    bluetooth: new StandInBluetooth(),
    crypto: nodeCrypto,
    DatePicker: TypedDatePicker,
    documents: new StandInDocuments(),
    fileStorage: new StandInFileStorage(),
    haptics: new StandInHaptics(),
    keepAwake: new StandInKeepAwake(),
    healthStore: new StandInHealthStore(),
    network: new StandInNetwork(),
    notifications: new StandInNotifications(),
    photoPicker: new StandInPhotoPicker(),
    reminders: new StandInReminders(),
    screenLock: new StandInScreenLock(),
    secureStore: new StandInSecureStore(),
    share: new StandInShare(),
    sockets: { open: (url: string) => new WebSocket(url) },
    storage: new StandInStorage(),
    mediaFiles: new StandInMediaFiles(),
    VideoPlayer: NativeVideoPlayer,
    system: new StandInSystem(),
  };
  private app?: RenderResult;
  /** Set while the app's process lives, with or without screens. */
  private stores?: Stores;

  constructor(readonly signal: Signal) {}

  launch(initialState?: InitialState): void {
    this.device.system.isInBackground = false;
    this.app = render(<App stores={this.startProcess()} initialState={initialState} />);
  }

  kill(): void {
    this.app?.unmount();
    this.app = undefined;
    this.stores = undefined;
  }

  relaunch(): void {
    this.kill();
    this.launch();
  }

  /** Starts the app's process if it is not running, and mounts no screen. */
  runInBackground(): Promise<void> {
    this.startProcess();
    return this.device.backgroundRuns.start();
  }

  leaveApp(): void {
    this.device.system.isInBackground = true;
    act(() => this.device.system.leavings.tell());
  }

  returnToApp(): void {
    this.device.system.isInBackground = false;
    act(() => this.device.system.returns.tell());
  }

  /** The phone sleeps meanwhile, so only its wall clock moves. */
  returnAfter(minutes: number): void {
    this.leaveApp();
    this.device.system.clockOffsetMs += minutes * 60_000;
    this.returnToApp();
  }

  openLink(url: string): void {
    act(() => this.device.system.links.tell(url));
  }

  /** The name of everything on the disk, as one text to search. */
  storedNames(): string {
    return Object.keys(this.device.storage.items).join();
  }

  /** Resolves once the offline copy of a reply, such as that of `/today`, is on the disk. */
  async untilStored(path: string): Promise<void> {
    await waitFor(() => expect(this.storedNames()).toContain(path));
  }

  /** The last one that the app has heard. */
  async storedProfile(): Promise<Profile | undefined> {
    const vault = new Vault(this.device);
    await vault.unlock();
    const [profile] = await vault.readAll('profile', profileSchema);
    return profile;
  }

  /** The stores hold a copy of the device, so a running app is told too. */
  setAppVersion(appVersion: string): void {
    this.device.appVersion = appVersion;
    if (this.stores) this.stores.device.appVersion = appVersion;
  }

  setClock(instant: string): void {
    this.device.system.clockOffsetMs = Date.parse(instant) - Date.now();
  }

  /** Leaves the app open, and comes back to it at the same hour of the next day. */
  async returnNextDay(server: TestServer): Promise<void> {
    // A reply still on its way would bring yesterday's time with it.
    await this.setReception('none');
    await server.advance({ days: 1 });
    this.setClock(await server.visitor.serverTime());
    await this.setReception('good');
    this.returnToApp();
  }

  async setReception(reception: Reception): Promise<void> {
    this.signal.set(reception);
    // Lets the HTTP client notice that its connections were cut, and unzip any reply that had arrived.
    // That takes several turns of the event loop, which one long wait does not give a busy process.
    for (let turn = 0; turn < 10; turn++) await setTimeout(5);
    act(() => this.device.network.setOnline(reception !== 'none'));
  }

  /** The phone's stores with no screens on top, for arranging or inspecting what is on its disk. */
  async openStores(): Promise<Stores> {
    const stores = createStores(this.device);
    await stores.session.getState().restore();
    void stores.session.getState().refreshProfile();
    return stores;
  }

  /** What the entry point does as the bundle loads. */
  private startProcess(): Stores {
    const stores = this.stores ?? createStores(this.device);
    this.device.backgroundRuns.define(() => runInBackground(stores));
    this.stores = stores;
    return stores;
  }
}

/** A phone whose clock agrees with the server's. The app is not running yet. */
export async function newPhone(server: TestServer, signedInAs?: Person): Promise<Phone> {
  const phone = new Phone(new Signal(new URL(server.url)));
  phonesInUse.push(phone);
  phone.device.apiUrl = await phone.signal.open();
  phone.setClock(await server.visitor.serverTime());

  if (signedInAs) {
    const { body: profile } = await signedInAs.get('/profile');
    const { session } = await phone.openStores();
    await session.getState().begin({ ...signedInAs.signedIn, profile });
  }
  return phone;
}

export async function openApp(server: TestServer, signedInAs?: Person): Promise<Phone> {
  const phone = await newPhone(server, signedInAs);
  phone.launch();
  return phone;
}

/** Skips the presses that lead to a screen. Some other test should take them. */
export async function openAppAt(
  server: TestServer,
  person: Person,
  stack: ScreenStack
): Promise<Phone> {
  const phone = await newPhone(server, person);
  phone.launch(navigationStateOf(person.signedIn.profile.user.role, stack));
  return phone;
}

/** A cold start from the link in an invite. */
export async function openInviteLink(
  server: TestServer,
  { code }: { code: string }
): Promise<void> {
  const phone = await newPhone(server);
  phone.device.system.startingLink = `https://care.mendalong.test/join/${code}`;
  phone.launch();
}

export function putPhonesAway(): void {
  for (const phone of phonesInUse.splice(0)) {
    phone.kill();
    phone.signal.close();
  }
}
