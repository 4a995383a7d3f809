import { planSchema, todaySchema } from '@mendalong/shared/contracts/today';
import { withBuiltInLimits } from '@mendalong/shared/rules/builtInLimits';
import { defineQuery, withParams } from './query';

/** The server sends only those built-in limits that staff have moved for this patient. */
const rulesSchema = todaySchema.shape.rules.transform(withBuiltInLimits);

export const todayQuery = defineQuery({
  schema: todaySchema.extend({ rules: rulesSchema }),
  url: (enrolmentId: string) => withParams('/today', { enrolmentId }),
  keepOffline: true,
});

export const planQuery = defineQuery({
  schema: planSchema.extend({ rules: rulesSchema.optional() }),
  url: (enrolmentId: string) => withParams('/plan', { enrolmentId }),
  keepOffline: true,
});
