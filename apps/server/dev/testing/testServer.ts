import type { SentMessage } from '../inbox/inbox';
import { bodyOf } from '../people/client';
import { Visitor } from '../people/visitor';

/** A Monday, at 10:00 in New York, where test clinics are unless a test says otherwise. */
const FIRST_INSTANT = '2027-03-01T15:00:00Z';

/** A test's handle on a running server. It works over HTTP alone, so from any process. */
export class TestServer {
  url = '';

  get visitor(): Visitor {
    return new Visitor(this.url);
  }

  /** Empties the database and the inbox, and turns the clock back. */
  async reset(): Promise<void> {
    await bodyOf(this.visitor.post('/test/reset'));
    await this.setClock(FIRST_INSTANT);
  }

  /** Runs no job, as after an outage. */
  async setClock(instant: string): Promise<void> {
    await bodyOf(this.visitor.post('/test/clock', { instant }));
  }

  /** Runs the jobs that come due, as `advance` does. */
  async travelTo(instant: string): Promise<void> {
    await bodyOf(this.visitor.post('/test/travel', { instant }));
  }

  async advance(step: { days?: number; minutes?: number; seconds?: number }): Promise<void> {
    await bodyOf(this.visitor.post('/dev/clock', step));
  }

  /** Everything sent so far, once the jobs that are due have run. */
  messages(): Promise<SentMessage[]> {
    return bodyOf(this.visitor.get('/test/messages'));
  }

  /** By e-mail address, by phone number or, for pushes, by user id. */
  async messagesTo(to: string): Promise<SentMessage[]> {
    return (await this.messages()).filter((message) => message.to === to);
  }

  async setChannelsDown(channels: SentMessage['channel'][]): Promise<void> {
    await bodyOf(this.visitor.post('/test/channels-down', channels));
  }

  sql<Row>(sql: string, values: unknown[] = []): Promise<Row[]> {
    return bodyOf(this.visitor.post('/test/sql', { sql, values }));
  }
}
