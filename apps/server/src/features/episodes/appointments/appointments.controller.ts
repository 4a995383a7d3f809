import { appointmentListSchema, type Appointment } from '@mendalong/shared/contracts/appointments';
import { Controller, Get } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { AppointmentsService } from './appointments.service';

@Controller('enrolments/:enrolmentId/appointments')
export class AppointmentsController {
  constructor(private readonly appointments: AppointmentsService) {}

  @Get()
  @Allow(STAFF)
  @Replies(appointmentListSchema)
  list(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<Appointment[]> {
    return this.appointments.list(staff, enrolmentId);
  }
}
