import { z } from 'zod';

/** Something that one patient's plan lacks, and that staff can put right. */
export const planGapSchema = z.object({
  /** With `call`, a task that counts from the procedure's time is asking the patient to call. */
  kind: z.enum(['options', 'targets', 'start_time', 'call']),
  /** The options, targets or tasks concerned. */
  names: z.array(z.string()),
});
export type PlanGap = z.infer<typeof planGapSchema>;
