import type { Channel } from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import { hashSecret, newToken } from '#access/secrets';
import type { Actor, SignedInUser } from '#access/signedInUser';
import { Config } from '#config/config';
import { Database, type Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { DeparturesService } from '#features/circle/departures.service';
import { MessagingService } from '#features/notifications/messaging/messaging.service';
import { NoticesService } from '#features/notifications/notices/notices.service';
import { SpacesService } from '#features/spaces/spaces.service';
import { cancellationLinkMessage } from './deletion.messages';
import { DeletionRepository, type PendingRequest } from './deletion.repository';
import { SuspensionService } from './suspension.service';

@Injectable()
export class CancellationService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly departures: DeparturesService,
    private readonly messaging: MessagingService,
    private readonly notices: NoticesService,
    private readonly requests: DeletionRepository,
    private readonly suspensions: SuspensionService,
    private readonly spaces: SpacesService
  ) {}

  /** The token is made here, at the last moment, so that no table or job holds it in the clear. */
  async sendLink(userId: string, channel: Channel): Promise<void> {
    const token = newToken();
    await this.requests.setToken(this.database, userId, channel, hashSecret(token));
    const request = await this.requestFor(token);
    // The link's page promises a sign-in, which someone who was invited or deactivated would not get.
    if (request?.user.status !== 'active') return;
    const link = `${this.config.publicUrl}/keep-account/${token}`;
    await this.messaging.sendSecret(userId, channel, cancellationLinkMessage(request, link));
  }

  requestFor(token: string): Promise<PendingRequest | undefined> {
    return this.requests.lockByToken(this.database, hashSecret(token));
  }

  /** Returns nothing if the link has been used, or the purge has run. */
  cancelByLink(token: string): Promise<PendingRequest | undefined> {
    return this.database.transaction(async (tx) => {
      const request = await this.requests.lockByToken(tx, hashSecret(token));
      if (request) await this.cancel(tx, request.user, request);
      return request;
    });
  }

  cancelAsAdmin(admin: SignedInUser, requestId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const request = await this.requests.lockById(tx, requestId);
      if (request?.user.providerId !== admin.providerId) throw new Refusal(notFound);
      await this.cancel(tx, admin, request);
    });
  }

  private async cancel(tx: Queryable, actor: Actor, request: PendingRequest): Promise<void> {
    await this.requests.delete(tx, request.id);
    await this.suspensions.restore(tx, actor, request);
    await this.departures.noteAccountReopened(tx, actor, request.user.id);
    await this.spaces.recordForPatient(tx, actor, request.user.id, 'cancelledDeletion');
    if (request.user.status === 'active') {
      await this.notices.queue(tx, request.user.id, 'accountRestored');
    }
  }
}
