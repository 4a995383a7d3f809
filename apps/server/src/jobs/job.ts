import type { Channel } from '@mendalong/shared/contracts/invites';
import type { z } from 'zod';

/** A payload holds ids alone: it is stored in the clear until the job has run. */
export interface Job<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  /** Attempt n is followed by a wait of eⁿ seconds: 3, 7, 20, 55, 148 and so on. */
  maxAttempts: number;
}

/** The part of a job that sends on one channel. See `JobRunner.handleOnEachChannel`. */
export function onChannel<Payload>(job: Job<Payload>, channel: Channel): Job<Payload> {
  return { ...job, name: `${job.name}_by_${channel}` };
}
