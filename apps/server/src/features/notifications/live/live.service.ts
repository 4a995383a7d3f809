import { readJson, type ServerFrame } from '@mendalong/shared/contracts/live';
import type { Push } from '@mendalong/shared/contracts/pushes';
import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { Clock } from '#services/clock';
import { Logger } from '#services/logger';
import { Coalescer } from './coalescer';
import { ConnectedPhones, type ConnectedPhone } from './connectedPhones';
import { LiveRepository } from './live.repository';
import { liveEventSchema } from './liveEvents';
import { Trickle } from './trickle';

const PUSH_LIFETIME_MS = HOUR_MS;
const BETWEEN_REFRESHES_MS = 3000;
/** A phone answers a signal with several requests, so thousands must not all get one at once. */
const MASS_REFRESH_PACE = { batchSize: 25, pauseMs: 500 };

/** Decides what each connected phone is sent. */
@Injectable()
export class LiveService {
  private readonly phones = new ConnectedPhones();
  private readonly staffRefreshes = new Coalescer(BETWEEN_REFRESHES_MS, (providerId) =>
    this.sendChange(this.phones.ofStaff().filter(({ user }) => user.providerId === providerId))
  );
  private readonly memberRefreshes = new Coalescer(BETWEEN_REFRESHES_MS, (userId) =>
    this.sendChange(this.phones.ofUser(userId))
  );
  private readonly massRefreshes = new Trickle(MASS_REFRESH_PACE, (userIds) =>
    this.sendChange(userIds.flatMap((userId) => this.phones.ofUser(userId)))
  );

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly live: LiveRepository
  ) {}

  /** Makes the open apps of the provider's staff fetch their data again, once `db` has committed. */
  refreshStaff(db: Queryable, providerId: string): Promise<void> {
    return this.live.announce(db, { kind: 'changed', providerId });
  }

  /** The same, at every provider. */
  refreshAllStaff(db: Queryable): Promise<void> {
    return this.live.announceToAllStaff(db);
  }

  /** The same, for the provider that has this enrolment. */
  refreshStaffOf(db: Queryable, enrolmentId: string): Promise<void> {
    return this.live.announceChangeTo(db, enrolmentId);
  }

  /** The same, for the space's patient and carers, except for whoever made the change. */
  refreshOtherMembers(db: Queryable, enrolmentId: string, actorId: string): Promise<void> {
    return this.live.announceToMembers(db, [enrolmentId], actorId);
  }

  /** The same, for every patient and carer in these spaces. */
  refreshMembers(db: Queryable, enrolmentIds: string[]): Promise<void> {
    return this.live.announceToMembers(db, enrolmentIds, null);
  }

  /** The same, in every space of a provider or a pathway. Its cost depends only on the open apps. */
  refreshAllMembers(db: Queryable, providerId: string, pathwayId?: string): Promise<void> {
    return this.live.announce(db, { kind: 'changedForAllMembers', providerId, pathwayId });
  }

  async welcome(phone: ConnectedPhone): Promise<void> {
    this.phones.add(phone);
    for (const push of await this.unshownPushes([phone])) phone.send({ kind: 'push', push });
    phone.send({ kind: 'ready' });
  }

  forget(phone: ConnectedPhone): void {
    this.phones.remove(phone);
  }

  async noteShown(user: SignedInUser, pushId: string): Promise<void> {
    const isNews = await this.live.markShown(this.database, user.id, pushId, this.clock.now());
    if (isNews && isOnStaff(user.role)) await this.refreshStaff(this.database, user.providerId);
  }

  async passOn(announcement: string): Promise<void> {
    const event = readJson(liveEventSchema, announcement);
    if (event?.kind === 'changed') this.staffRefreshes.ask(event.providerId);
    if (event?.kind === 'changedForMember') this.refreshIfConnected(event.userId);
    if (event?.kind === 'push') await this.sendPush(event.push);
    if (event?.kind === 'changedForAllMembers') {
      this.massRefreshes.add(await this.connectedMembers(event.providerId, event.pathwayId));
    }
  }

  /** Sends what this process missed while it was not listening to the database. */
  async catchUp(): Promise<void> {
    for (const push of await this.unshownPushes(this.phones.all())) await this.sendPush(push);
    await this.send(this.phones.all(), { kind: 'changed' });
  }

  sendHeartbeats(): Promise<void> {
    return this.send(this.phones.all(), { kind: 'heartbeat' });
  }

  forgetOldPushes(): Promise<void> {
    return this.live.deleteMembersPushes(this.database, this.clock.ago(PUSH_LIFETIME_MS));
  }

  private unshownPushes(phones: ConnectedPhone[]): Promise<Push[]> {
    const userIds = phones.map((phone) => phone.user.id);
    return this.live.unshownPushes(this.database, userIds, this.clock.ago(PUSH_LIFETIME_MS));
  }

  private sendPush(push: Push): Promise<void> {
    return this.send(this.phones.ofUser(push.userId), { kind: 'push', push });
  }

  private async connectedMembers(providerId: string, pathwayId?: string): Promise<string[]> {
    const userIds = this.phones
      .all()
      .filter(({ user }) => user.providerId === providerId && !isOnStaff(user.role))
      .map(({ user }) => user.id);
    return pathwayId ? this.live.followersAmong(this.database, userIds, pathwayId) : userIds;
  }

  private refreshIfConnected(userId: string): void {
    if (this.phones.ofUser(userId).length > 0) this.memberRefreshes.ask(userId);
  }

  private sendChange(phones: ConnectedPhone[]): void {
    this.send(phones, { kind: 'changed' }).catch((error: unknown) =>
      this.logger.error('Live refresh failed', error)
    );
  }

  /** A sign-in can end in any process at any moment, so it is checked before every frame. */
  private async send(phones: ConnectedPhone[], frame: ServerFrame): Promise<void> {
    if (phones.length === 0) return;
    const sessionIds = phones.map((phone) => phone.user.sessionId);
    const signedIn = await this.live.stillSignedIn(this.database, sessionIds, this.clock.now());
    for (const phone of phones) {
      if (signedIn.has(phone.user.sessionId)) phone.send(frame);
      else phone.turnAway();
    }
  }
}
