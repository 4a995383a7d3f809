import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from './keepAwake';

/**
 * Android refuses both calls once the app's window has gone. The library then goes on counting the
 * hold that it could not release, and would keep no later window awake.
 */
const unreleased = new Set<string>();

function release(name: string): void {
  unreleased.delete(name);
  deactivateKeepAwake(name).catch(() => unreleased.add(name));
}

export const nativeKeepAwake: KeepAwake = {
  hold(name) {
    [...unreleased].forEach(release);
    activateKeepAwakeAsync(name).catch(() => undefined);
  },
  release,
};
