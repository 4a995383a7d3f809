import type { DeletionReceipt, DeletionRequest } from '@mendalong/shared/contracts/deletion';
import type { Channel } from '@mendalong/shared/contracts/invites';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { Branding } from '@mendalong/shared/contracts/profile';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { Actor } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';

/** Someone whose account is to be closed, and its status until then. */
export interface Leaver extends Actor {
  status: 'invited' | 'active' | 'deactivated';
}

/** A patient's plans that were paused, or a nurse's patients and who has them now. */
export interface Suspension {
  enrolmentIds: string[];
  successorId: string | null;
}

export interface PendingRequest extends Suspension {
  id: string;
  user: Leaver;
  purgeAt: string;
  language: Language;
  provider: Branding;
  timeZone: string;
}

const PENDING_REQUESTS = `
  select request.id, request.purge_at as "purgeAt", request.enrolment_ids as "enrolmentIds",
         request.successor_id as "successorId", users.language, providers.time_zone as "timeZone",
         json_build_object('id', users.id, 'providerId', users.provider_id, 'role', users.role,
                           'status', request.earlier_status) as "user",
         to_json(branding) as provider
  from deletion_requests request
  join users on users.id = request.user_id
  join providers on providers.id = request.provider_id
  join provider_brandings branding on branding.id = request.provider_id
  where request.state = 'pending'`;

@Injectable()
export class DeletionRepository {
  insert(
    tx: Queryable,
    user: Leaver,
    request: Suspension & { requestedAt: Date; purgeAt: Date }
  ): Promise<DeletionReceipt> {
    return tx.one(
      `insert into deletion_requests
         (provider_id, user_id, requested_at, purge_at, enrolment_ids, successor_id, earlier_status)
       values ($1, $2, $3, $4, $5, $6, $7)
       returning id, state, requested_at as "requestedAt", purge_at as "purgeAt"`,
      [
        user.providerId,
        user.id,
        request.requestedAt,
        request.purgeAt,
        request.enrolmentIds,
        request.successorId,
        user.status,
      ]
    );
  }

  /** Everyone at one of the addresses whose deletion has not been asked for yet. */
  leaversAt(db: Queryable, addresses: string[]): Promise<(Leaver & { providerName: string })[]> {
    return db.rows(
      `select users.id, provider_id as "providerId", role, status, providers.name as "providerName"
       from users join providers on providers.id = provider_id
       where (users.email = any($1) or users.phone = any($1)) and status <> 'deleted'
       order by providers.name`,
      [addresses]
    );
  }

  enrolmentIdsOf(db: Queryable, requests: DeletionRequest[]): Promise<string[]> {
    return db.ids(
      `select id from enrolments
       where patient_id in (select user_id from deletion_requests where id = any($1))`,
      [requests.map(({ id }) => id)]
    );
  }

  async page(db: Queryable, providerId: string, offset: number): Promise<Page<DeletionRequest>> {
    const rows = await db.rows<DeletionRequest>(
      `select request.id, request.state, request.requested_at as "requestedAt",
              request.purge_at as "purgeAt", users.name, users.role, users.email, users.phone
       from deletion_requests request join users on users.id = request.user_id
       where request.provider_id = $1 and request.state = 'pending'
       order by request.purge_at, request.id limit $2 offset $3`,
      [providerId, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }

  lockByToken(db: Queryable, tokenHash: Buffer): Promise<PendingRequest | undefined> {
    return db.first(
      `${PENDING_REQUESTS} and $1 in (request.token_hash, request.sms_token_hash)
       for update of request`,
      [tokenHash]
    );
  }

  lockById(tx: Queryable, requestId: string): Promise<PendingRequest | undefined> {
    return tx.first(`${PENDING_REQUESTS} and request.id = $1 for update of request`, [requestId]);
  }

  dueIds(db: Queryable, now: Date): Promise<string[]> {
    return db.ids(
      `select id from deletion_requests where state = 'pending' and purge_at <= $1 order by purge_at`,
      [now]
    );
  }

  async setToken(db: Queryable, userId: string, channel: Channel, hash: Buffer): Promise<void> {
    await db.run(
      channel === 'sms'
        ? 'update deletion_requests set sms_token_hash = $2 where user_id = $1'
        : 'update deletion_requests set token_hash = $2 where user_id = $1',
      [userId, hash]
    );
  }

  async delete(tx: Queryable, requestId: string): Promise<void> {
    await tx.run('delete from deletion_requests where id = $1', [requestId]);
  }

  async markDone(tx: Queryable, requestId: string, now: Date): Promise<void> {
    await tx.run(
      `update deletion_requests
       set state = 'done', purge_at = $2, user_id = null, token_hash = null, sms_token_hash = null,
           enrolment_ids = '{}', successor_id = null
       where id = $1`,
      [requestId, now]
    );
  }
}
