import type { Database } from '#database/database';
import type { Clock } from '#services/clock';
import type { PushSender } from '#services/senders';
import { LiveRepository } from './live.repository';

/** Hands a push to every server process. Those that hold the user's connections pass it on. */
export class LivePushSender implements PushSender {
  private readonly live = new LiveRepository();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock
  ) {}

  send(userId: string, title: string, body: string): Promise<void> {
    return this.live.announcePushes(this.database, { userId, title, body }, this.clock.now());
  }
}
