import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface PhoneClock {
  /** How far the server's clock is ahead of the phone's. */
  skewMs: number;
  /** The time of the latest change that the phone has sent, by its own clock. */
  latestPhoneTime: string | null;
  latestCorrectedTime: string | null;
}

const UNKNOWN: PhoneClock = { skewMs: 0, latestPhoneTime: null, latestCorrectedTime: null };

/** What is known of the clock of each session's phone. */
@Injectable()
export class PhoneClocksRepository {
  async get(db: Queryable, sessionId: string): Promise<PhoneClock> {
    const clock = await db.first<PhoneClock>(
      `select clock_skew_ms as "skewMs", latest_phone_time as "latestPhoneTime",
              latest_corrected_time as "latestCorrectedTime"
       from sessions where id = $1`,
      [sessionId]
    );
    return clock ?? UNKNOWN;
  }

  async setSkew(db: Queryable, sessionId: string, skewMs: number): Promise<void> {
    await db.run('update sessions set clock_skew_ms = $2 where id = $1', [sessionId, skewMs]);
  }

  /** Does nothing if a later change is known. */
  async noteChange(
    db: Queryable,
    sessionId: string,
    phoneTime: string,
    correctedTime: string
  ): Promise<void> {
    await db.run(
      `update sessions set latest_phone_time = $2, latest_corrected_time = $3
       where id = $1 and (latest_corrected_time is null or latest_corrected_time < $3)`,
      [sessionId, phoneTime, correctedTime]
    );
  }
}
