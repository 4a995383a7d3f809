import { setTimeout } from 'node:timers/promises';
import { unavailable } from '#errors/reasons';
import { Refusal } from '#errors/refusal';

/** A monitor gives up sooner than the database's own deadlines would. */
export function answerWithin<Answer>(waitMs: number, asking: Promise<Answer>): Promise<Answer> {
  const timeUp = setTimeout(waitMs, undefined, { ref: false }).then(() => {
    throw new Refusal(unavailable);
  });
  return Promise.race([asking, timeUp]);
}
