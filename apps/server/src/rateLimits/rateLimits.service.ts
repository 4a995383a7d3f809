import { Injectable } from '@nestjs/common';
import { hashSecret } from '#access/secrets';
import { Database, type Queryable } from '#database/database';
import { Refusal, type Reason } from '#errors/refusal';
import { Clock } from '#services/clock';
import { LIMITS, type LimitName } from './limits';
import { tooManyRequests } from './rateLimits.reasons';
import { RateLimitsRepository } from './rateLimits.repository';

/** The counts are in PostgreSQL, so every server process sees the same ones. */
@Injectable()
export class RateLimitsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly counts: RateLimitsRepository
  ) {}

  /** Counts one use. Returns the reason to refuse it, if it is past the limit. */
  async count(db: Queryable, name: LimitName, key: string): Promise<Reason | null> {
    const now = this.clock.now();
    const limit = LIMITS[name];
    const { uses, resetsAt } = await this.counts.count(
      db,
      keyHashOf(name, key),
      now,
      new Date(now.getTime() + limit.windowMs)
    );
    return uses > limit.uses ? tooManyRequests(Date.parse(resetsAt) - now.getTime()) : null;
  }

  async countOrRefuse(db: Queryable, name: LimitName, key: string): Promise<void> {
    const reason = await this.count(db, name, key);
    if (reason) throw new Refusal(reason);
  }

  /** Takes back a try that succeeded. Tries are counted first, so a burst cannot pass the limit. */
  giveBack(db: Queryable, name: LimitName, key: string): Promise<void> {
    return this.counts.giveBack(db, keyHashOf(name, key));
  }

  forgetLapsed(): Promise<void> {
    return this.counts.deleteLapsed(this.database, this.clock.now());
  }
}

function keyHashOf(name: LimitName, key: string): Buffer {
  return hashSecret(`${name} ${key}`);
}
