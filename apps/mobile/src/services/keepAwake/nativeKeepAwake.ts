import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from './keepAwake';

/** Android refuses both calls once the app's window has gone, and then there is no screen to keep. */
export const nativeKeepAwake: KeepAwake = {
  hold: (name) => void activateKeepAwakeAsync(name).catch(() => undefined),
  release: (name) => void deactivateKeepAwake(name).catch(() => undefined),
};
