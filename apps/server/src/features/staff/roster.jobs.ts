import { roleSchema } from '@mendalong/shared/contracts/profile';
import { z } from 'zod';
import type { Actor } from '#access/signedInUser';
import type { HandOver } from '#features/enrolments/enrolments.repository';
import type { Job } from '#jobs/job';

export interface UnfinishedHandOver extends Required<HandOver> {
  actor: Actor;
}

/** Moves the patients whom a hand-over passed over because they were locked. */
export const finishHandOverJob: Job<UnfinishedHandOver> = {
  name: 'finish_hand_over',
  payload: z.object({
    actor: z.object({ id: z.uuid(), providerId: z.uuid(), role: roleSchema }),
    fromId: z.uuid(),
    toId: z.uuid(),
    enrolmentIds: z.array(z.uuid()),
  }),
  maxAttempts: 25,
};
