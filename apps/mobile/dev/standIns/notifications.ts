import type { Push } from '@mendalong/shared/contracts/pushes';
import type {
  LocalNotification,
  Notifications,
  Tap,
} from '../../src/services/notifications/notifications';
import { Listeners } from './listeners';

export class StandInNotifications implements Notifications {
  isAllowed = true;
  shown: Push[] = [];
  readonly local = new Map<LocalNotification['id'], LocalNotification>();
  timesRungLocally = 0;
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

  showLocal(notification: LocalNotification): Promise<void> {
    this.local.set(notification.id, notification);
    if (notification.rings) this.timesRungLocally += 1;
    return Promise.resolve();
  }

  removeLocal(id: LocalNotification['id']): Promise<void> {
    this.local.delete(id);
    return Promise.resolve();
  }

  clear(): Promise<void> {
    this.local.delete('signedOut');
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
