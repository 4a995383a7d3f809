import type { Role } from '@mendalong/shared/contracts/profile';
import { DAY_MS, HOUR_MS } from '@mendalong/shared/rules/calendar';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '#database/database';
import { Clock } from '#services/clock';
import { hashSecret, newToken } from './secrets';
import { SessionsRepository } from './sessions.repository';
import type { SignedInUser } from './signedInUser';

const STAFF_LIFETIME_MS = 12 * HOUR_MS;
const MEMBER_IDLE_LIMIT_MS = 30 * DAY_MS;

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly sessions: SessionsRepository
  ) {}

  /** Returns the bearer token. */
  async start(db: Queryable, user: { id: string; role: Role }): Promise<string> {
    const token = newToken();
    await this.sessions.insert(db, {
      tokenHash: hashSecret(token),
      userId: user.id,
      expiresAt: this.clock.after(isOnStaff(user.role) ? STAFF_LIFETIME_MS : MEMBER_IDLE_LIMIT_MS),
    });
    return token;
  }

  /** A request that the app made by itself is not use, so it does not make the sign-in last longer. */
  async userFor(token: string, { isAutomatic = false } = {}): Promise<SignedInUser | undefined> {
    const user = await this.sessions.findLive(this.database, hashSecret(token), this.clock.now());
    if (!user || isOnStaff(user.role) || isAutomatic) return user;

    // The session is extended at most once an hour, so that most requests write nothing.
    const expiresAt = this.clock.after(MEMBER_IDLE_LIMIT_MS);
    if (expiresAt.getTime() - Date.parse(user.expiresAt) > HOUR_MS) {
      await this.sessions.extend(this.database, user.sessionId, expiresAt);
    }
    return user;
  }

  end(user: SignedInUser): Promise<void> {
    return this.sessions.delete(this.database, user.sessionId);
  }

  /** Signs the user out on every phone, or on every phone but one. */
  endAll(db: Queryable, userId: string, exceptSessionId?: string): Promise<void> {
    return this.sessions.deleteAll(db, userId, exceptSessionId);
  }

  forgetExpired(): Promise<void> {
    return this.sessions.deleteExpired(this.database, this.clock.now());
  }
}
