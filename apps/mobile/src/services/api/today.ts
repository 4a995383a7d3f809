import { planSchema, todaySchema } from '@mendalong/shared/contracts/today';
import { defineQuery, withParams } from './query';

export const todayQuery = defineQuery({
  schema: todaySchema,
  url: (enrolmentId: string) => withParams('/today', { enrolmentId }),
  keepOffline: true,
});

export const planQuery = defineQuery({
  schema: planSchema,
  url: (enrolmentId: string) => withParams('/plan', { enrolmentId }),
  keepOffline: true,
});
