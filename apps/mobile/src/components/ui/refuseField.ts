import type { Problem } from '@mendalong/shared/text/problems';
import { z } from 'zod';

/** Shows a problem under one field of a form. A transform that has no value to give returns this. */
export function refuseField(
  context: z.RefinementCtx,
  path: (string | number)[],
  problem: Problem
): never {
  context.addIssue({ code: 'custom', path, message: problem });
  return z.NEVER;
}
