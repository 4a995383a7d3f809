import type { Network } from '../../src/services/network/network';
import { Listeners } from './listeners';

export class StandInNetwork implements Network {
  private isOnline = true;
  private readonly watchers = new Listeners<boolean>();

  watch(onChange: (isOnline: boolean) => void): () => void {
    onChange(this.isOnline);
    return this.watchers.add(onChange);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.watchers.tell(isOnline);
  }
}
