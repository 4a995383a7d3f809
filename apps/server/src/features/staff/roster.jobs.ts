import { z } from 'zod';
import type { Author } from '#access/signedInUser';
import type { HandOver } from '#features/enrolments/enrolments.repository';
import type { Job } from '#jobs/job';

export interface UnfinishedHandOver extends Required<HandOver> {
  actor: Author;
}

/** Moves the patients whom a hand-over passed over because they were locked. */
export const finishHandOverJob: Job<UnfinishedHandOver> = {
  name: 'finish_hand_over',
  payload: z.object({
    actor: z.object({ id: z.uuid().nullable(), providerId: z.uuid() }),
    fromId: z.uuid(),
    toId: z.uuid(),
    enrolmentIds: z.array(z.uuid()),
  }),
  maxAttempts: 25,
};
