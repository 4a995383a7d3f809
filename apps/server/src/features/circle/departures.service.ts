import { CIRCLE_SIZE } from '@mendalong/shared/contracts/circle';
import type { Channel } from '@mendalong/shared/contracts/invites';
import { firstNameOf } from '@mendalong/shared/rules/names';
import { Injectable } from '@nestjs/common';
import { notAllowed } from '#access/access.reasons';
import type { Actor, Author, SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { Refusal } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { MessagingService } from '#features/notifications/messaging/messaging.service';
import { UsersRepository } from '#features/people/users/users.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { JobsRepository } from '#jobs/jobs.repository';
import { CircleRepository, type CarersPlace } from './circle.repository';
import { sendCircleNoticeJob, type CircleNotice } from './departures.jobs';
import { circleMessage, type CircleNews } from './departures.messages';

/** The changes to a circle that a carer makes: leaving it, and closing or reopening their account. */
@Injectable()
export class DeparturesService {
  constructor(
    private readonly database: Database,
    private readonly circle: CircleRepository,
    private readonly jobs: JobsRepository,
    private readonly live: LiveService,
    private readonly messaging: MessagingService,
    private readonly spaces: SpacesService,
    private readonly users: UsersRepository
  ) {}

  leave(carer: SignedInUser, enrolmentId: string): Promise<void> {
    return this.spaces.change(carer, enrolmentId, 'leftCircle', async (tx, { role, patientId }) => {
      if (role !== 'carer') throw new Refusal(notAllowed);
      await this.circle.revokeCarer(tx, enrolmentId, carer.id);
      await this.live.refreshOtherMembers(tx, enrolmentId, carer.id);
      await this.jobs.add(tx, sendCircleNoticeJob, {
        userId: patientId,
        news: 'left',
        aboutId: carer.id,
      });
    });
  }

  /** The carer's places are kept in case the deletion is cancelled. Until then they do not count. */
  async noteAccountClosed(tx: Queryable, author: Author, carerId: string): Promise<void> {
    const places = await this.circle.lockPlacesOf(tx, carerId);
    await this.recordChanges(tx, author, places, carerId);
    await this.notifyPatients(tx, places, 'left', carerId);
  }

  /** Call it once the account is active again, so that each circle's count includes the carer. */
  async noteAccountReopened(tx: Queryable, actor: Actor, carerId: string): Promise<void> {
    const places = await this.circle.lockPlacesOf(tx, carerId);
    const regained: CarersPlace[] = [];
    for (const place of places) {
      if ((await this.circle.countActive(tx, place.enrolmentId)) <= CIRCLE_SIZE) {
        regained.push(place);
      } else {
        await this.circle.revoke(tx, place.memberId);
        await this.jobs.add(tx, sendCircleNoticeJob, {
          userId: carerId,
          news: 'noRoom',
          aboutId: place.patientId,
          enrolmentId: place.enrolmentId,
        });
      }
    }
    await this.recordChanges(tx, actor, places, carerId);
    await this.notifyPatients(tx, regained, 'back', carerId);
  }

  async sendNotice(
    { userId, news, aboutId, enrolmentId }: CircleNotice,
    channel: Channel
  ): Promise<void> {
    const { name } = await this.users.get(this.database, aboutId);
    const message = circleMessage(news, firstNameOf(name));
    await this.messaging.sendIfReachable({ userId, enrolmentId }, channel, message);
  }

  private async recordChanges(
    tx: Queryable,
    author: Author,
    places: CarersPlace[],
    carerId: string
  ): Promise<void> {
    const enrolmentIds = places.map((place) => place.enrolmentId);
    await this.spaces.recordChangeToMany(tx, author, enrolmentIds, 'circle');
    for (const enrolmentId of enrolmentIds) {
      await this.live.refreshOtherMembers(tx, enrolmentId, carerId);
    }
  }

  /** A patient who has the carer in two episodes is told once. */
  private async notifyPatients(
    tx: Queryable,
    places: CarersPlace[],
    news: CircleNews,
    carerId: string
  ): Promise<void> {
    const patientIds = places.filter((place) => place.isRunning).map((place) => place.patientId);
    for (const userId of new Set(patientIds)) {
      await this.jobs.add(tx, sendCircleNoticeJob, { userId, news, aboutId: carerId });
    }
  }
}
