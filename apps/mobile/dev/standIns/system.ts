import type { System } from '../../src/services/system/system';
import { Listeners } from './listeners';

export class StandInSystem implements System {
  locale = 'en-US';
  modalGapMs = 0;
  clockOffsetMs = 0;
  steadyOffsetMs = 0;
  startingLink: string | null = null;
  hasOpenedSettings = false;
  isInBackground = false;
  readonly openedUrls: string[] = [];
  readonly returns = new Listeners();
  readonly interruptions = new Listeners();
  readonly leavings = new Listeners();
  readonly links = new Listeners<string>();

  now(): number {
    return Date.now() + this.clockOffsetMs;
  }

  steadyNow(): number {
    return Date.now() + this.steadyOffsetMs;
  }

  refreshTimeZone(): string {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }

  isOnScreen(): boolean {
    return !this.isInBackground;
  }

  onReturnToApp(listener: () => void): () => void {
    return this.returns.add(listener);
  }

  onInterruption(listener: () => void): () => void {
    return this.interruptions.add(listener);
  }

  onLeaveApp(listener: () => void): () => void {
    return this.leavings.add(listener);
  }

  onLink(listener: (url: string) => void): () => void {
    if (this.startingLink) listener(this.startingLink);
    this.startingLink = null;
    return this.links.add(listener);
  }

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    return Promise.resolve();
  }

  openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
    return Promise.resolve();
  }
}
