import { pairedDevicesSchema } from '@mendalong/shared/contracts/devices';
import { defineQuery } from './query';

export const devicesQuery = defineQuery({
  schema: pairedDevicesSchema,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/devices`,
  keepOffline: true,
});
