import type { Readmission } from '@mendalong/shared/contracts/endings';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Refusal } from '#errors/refusal';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { ReadmissionsRepository } from '#features/enrolments/readmissions.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { readmissionBeforeStart, readmissionInFuture } from './readmissions.reasons';

/** A readmission changes nothing in the plan, and may be recorded after a discharge too. */
@Injectable()
export class ReadmissionsService {
  constructor(
    private readonly history: HistoryRepository,
    private readonly readmissions: ReadmissionsRepository,
    private readonly spaces: SpacesService
  ) {}

  record(staff: SignedInUser, enrolmentId: string, { admittedOn }: Readmission): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'recordedReadmission', async (tx, space) => {
      if (admittedOn > space.today) throw new Refusal(readmissionInFuture);
      if (admittedOn < space.schedule.startDate) throw new Refusal(readmissionBeforeStart);
      const isNew = await this.readmissions.add(tx, enrolmentId, admittedOn);
      if (isNew) await this.history.record(tx, space, staff.id, { kind: 'readmitted', admittedOn });
    });
  }

  takeBack(staff: SignedInUser, enrolmentId: string, admittedOn: string): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'tookBackReadmission', async (tx, space) => {
      const wasRecorded = await this.readmissions.remove(tx, enrolmentId, admittedOn);
      if (!wasRecorded) return;
      await this.history.record(tx, space, staff.id, {
        kind: 'readmission_taken_back',
        admittedOn,
      });
    });
  }
}
