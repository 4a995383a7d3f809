import { appointmentListSchema } from '@mendalong/shared/contracts/appointments';
import { defineQuery } from './query';

export const appointmentsQuery = defineQuery({
  schema: appointmentListSchema,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/appointments`,
});
