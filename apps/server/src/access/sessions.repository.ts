import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { SignedInUser } from './signedInUser';

interface NewSession {
  tokenHash: Buffer;
  userId: string;
  expiresAt: Date;
}

@Injectable()
export class SessionsRepository {
  async insert(db: Queryable, session: NewSession): Promise<void> {
    await db.run('insert into sessions (token_hash, user_id, expires_at) values ($1, $2, $3)', [
      session.tokenHash,
      session.userId,
      session.expiresAt,
    ]);
  }

  findLive(
    db: Queryable,
    tokenHash: Buffer,
    now: Date
  ): Promise<(SignedInUser & { expiresAt: string }) | undefined> {
    return db.first(
      `select users.id, users.provider_id as "providerId", users.role, users.language,
              sessions.id as "sessionId", sessions.expires_at as "expiresAt",
              exists (
                select from consents where user_id = users.id and version = providers.terms_version
              ) as "hasConsented",
              exists (
                select from consents where user_id = users.id and version < providers.terms_version
              ) as "hasAcceptedEarlierTerms"
       from sessions
       join users on users.id = sessions.user_id
       join providers on providers.id = users.provider_id
       where sessions.token_hash = $1 and sessions.expires_at > $2 and users.status = 'active'`,
      [tokenHash, now]
    );
  }

  async extend(db: Queryable, sessionId: string, expiresAt: Date): Promise<void> {
    await db.run('update sessions set expires_at = $2 where id = $1', [sessionId, expiresAt]);
  }

  async delete(db: Queryable, sessionId: string): Promise<void> {
    await db.run('delete from sessions where id = $1', [sessionId]);
  }

  async deleteAll(db: Queryable, userId: string, exceptSessionId?: string): Promise<void> {
    await db.run('delete from sessions where user_id = $1 and id is distinct from $2', [
      userId,
      exceptSessionId,
    ]);
  }

  async deleteExpired(db: Queryable, now: Date): Promise<void> {
    await db.run('delete from sessions where expires_at <= $1', [now]);
  }
}
