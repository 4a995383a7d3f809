import type { OwnerCheck, ScreenLock } from '../../src/services/screenLock/screenLock';

/** Knows its owner's face at once, until it is given another outcome. */
export class StandInScreenLock implements ScreenLock {
  outcome: OwnerCheck | Promise<OwnerCheck> = 'confirmed';
  timesAsked = 0;
  isHiddenInSwitcher = false;

  hasPasscode(): Promise<boolean> {
    return Promise.resolve(this.outcome !== 'noPasscode');
  }

  checkOwner(): Promise<OwnerCheck> {
    this.timesAsked += 1;
    return Promise.resolve(this.outcome);
  }

  hideInSwitcher(): () => void {
    this.isHiddenInSwitcher = true;
    return () => {
      this.isHiddenInSwitcher = false;
    };
  }
}
