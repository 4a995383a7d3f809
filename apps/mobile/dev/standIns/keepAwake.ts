import type { KeepAwake } from '../../src/services/keepAwake/keepAwake';

export class StandInKeepAwake implements KeepAwake {
  private readonly holds = new Set<string>();

  get isHeld(): boolean {
    return this.holds.size > 0;
  }

  hold(name: string): void {
    this.holds.add(name);
  }

  release(name: string): void {
    this.holds.delete(name);
  }
}
