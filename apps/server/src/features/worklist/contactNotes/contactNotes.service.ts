import {
  FOLLOW_UP_MORNING,
  type ContactNote,
  type ContactNoteRequest,
  type ContactSummary,
  type FollowUpTime,
} from '@mendalong/shared/contracts/contactNotes';
import type { Page } from '@mendalong/shared/contracts/paging';
import { addDays, HOUR_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { notFound } from '#errors/reasons';
import { InvalidInput, Refusal } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import type { Space } from '#features/spaces/space';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { zoneNamed } from '#services/zones';
import { ContactNotesRepository } from './contactNotes.repository';

@Injectable()
export class ContactNotesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly live: LiveService,
    private readonly notes: ContactNotesRepository,
    private readonly spaces: SpacesService
  ) {}

  async list(staff: SignedInUser, enrolmentId: string, offset: number): Promise<Page<ContactNote>> {
    const space = await this.spaces.read(staff, enrolmentId, 'contacts');
    return this.notes.page(this.database, space, offset);
  }

  async summary(staff: SignedInUser, enrolmentId: string): Promise<ContactSummary> {
    const space = await this.spaces.read(staff, enrolmentId, 'contacts');
    return {
      latest: (await this.notes.latest(this.database, space)) ?? null,
      toFollowUp: await this.notes.toFollowUp(this.database, space),
    };
  }

  add(staff: SignedInUser, enrolmentId: string, request: ContactNoteRequest): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'wroteContactNote', async (tx, space) => {
      // Checked first, because the follow-up's time may have passed since the first try.
      if (await this.notes.has(tx, enrolmentId, request.id)) return;

      const now = this.clock.now();
      const followUpAt = request.followUp ? instantOf(request.followUp, space, now) : null;
      if (followUpAt && followUpAt <= now) throw InvalidInput.at('followUp', 'timeInPast');

      await this.notes.markFollowedUp(tx, enrolmentId, request.followsUp, staff.id, now);
      await this.notes.add(tx, enrolmentId, { ...request, followUpAt, authorId: staff.id }, now);
      await this.live.refreshStaff(tx, staff.providerId);
    });
  }

  markFollowedUp(staff: SignedInUser, enrolmentId: string, noteId: string): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'markedFollowedUp', async (tx) => {
      if (!(await this.notes.hasFollowUp(tx, enrolmentId, noteId))) throw new Refusal(notFound);
      await this.notes.markFollowedUp(tx, enrolmentId, [noteId], staff.id, this.clock.now());
      await this.live.refreshStaff(tx, staff.providerId);
    });
  }
}

function instantOf(followUp: FollowUpTime, { timeZone, today }: Space, now: Date): Date {
  if (followUp === 'in_two_hours') return new Date(now.getTime() + 2 * HOUR_MS);
  const { date, time } =
    followUp === 'tomorrow_morning'
      ? { date: addDays(today, 1), time: FOLLOW_UP_MORNING }
      : followUp;
  return new Date(zoneNamed(timeZone).instantAt(date, time));
}
