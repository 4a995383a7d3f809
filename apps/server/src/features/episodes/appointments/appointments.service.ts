import type { Appointment } from '@mendalong/shared/contracts/appointments';
import { appointmentsOf } from '@mendalong/shared/rules/appointments';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { SpacesService } from '#features/spaces/spaces.service';
import { zoneNamed } from '#services/zones';

/** Appointments are added, moved and cancelled through `OwnChangesService`. */
@Injectable()
export class AppointmentsService {
  constructor(private readonly spaces: SpacesService) {}

  async list(staff: SignedInUser, enrolmentId: string): Promise<Appointment[]> {
    const { schedule, timeZone } = await this.spaces.read(staff, enrolmentId, 'plan');
    return appointmentsOf(schedule, zoneNamed(timeZone));
  }
}
