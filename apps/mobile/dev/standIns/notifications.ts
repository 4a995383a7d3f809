import type { Push } from '@mendalong/shared/contracts/pushes';
import type { Notifications, Tap } from '../../src/services/notifications/notifications';
import { Listeners } from './listeners';

export class StandInNotifications implements Notifications {
  isAllowed = true;
  shown: Push[] = [];
  startingTap: Tap | null = null;
  readonly showings = new Listeners<Push>();
  readonly clearings = new Listeners();
  readonly taps = new Listeners<Tap>();

  askPermission(): Promise<void> {
    return Promise.resolve();
  }

  canShow(): Promise<boolean> {
    return Promise.resolve(this.isAllowed);
  }

  show(push: Push): Promise<void> {
    this.shown = [...this.shown.filter(({ id }) => id !== push.id), push];
    this.showings.tell(push);
    return Promise.resolve();
  }

  clear(): Promise<void> {
    this.shown = [];
    this.clearings.tell();
    return Promise.resolve();
  }

  onTap(listener: (tap: Tap) => void): () => void {
    if (this.startingTap) listener(this.startingTap);
    this.startingTap = null;
    return this.taps.add(listener);
  }
}
