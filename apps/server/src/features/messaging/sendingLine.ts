import pLimit from 'p-limit';
import { SENDING_WORKERS } from '../../jobs/job';

/** Mail servers and gateways turn away a client that opens many connections. */
const SENDS_AT_ONCE = 5;
/** Under half, so that workers are left over even when both channels hang. */
const MOST_WAITING = 0.4 * SENDING_WORKERS;

class TooManyWaiting extends Error {}

/** Where jobs wait for one channel's sender. A job that finds it full fails, and is tried again. */
export class SendingLine {
  private readonly limit = pLimit(SENDS_AT_ONCE);

  async join(send: () => Promise<void>): Promise<void> {
    if (this.limit.pendingCount >= MOST_WAITING) throw new TooManyWaiting();
    await this.limit(send);
  }
}
