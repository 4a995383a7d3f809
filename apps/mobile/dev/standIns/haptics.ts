import type { Haptics } from '../../src/services/haptics/haptics';

export class StandInHaptics implements Haptics {
  taps = 0;
  successes = 0;

  tap(): void {
    this.taps += 1;
  }

  success(): void {
    this.successes += 1;
  }
}
