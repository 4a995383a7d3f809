import { saveDraftRequestSchema } from '@mendalong/shared/contracts/drafts';
import { shapeOf } from '@mendalong/shared/contracts/stored';
import type { Problem } from '@mendalong/shared/text/problems';
import type { z } from 'zod';

const UNSTORABLE: Problem[] = ['unreadableText', 'itemRepeated'];

/** A draft that breaks a limit can be saved, so that its items can be put right one at a time. */
export const savableDraftSchema = shapeOf(saveDraftRequestSchema).superRefine((draft, context) => {
  const issues = saveDraftRequestSchema.safeParse(draft).error?.issues ?? [];
  for (const issue of issues.filter(preventsSaving)) context.addIssue({ ...issue });
});

/** The lengths of the lists limit the size of a request, and the work of reviewing it. */
function preventsSaving(issue: z.core.$ZodIssue): boolean {
  if (issue.code === 'too_big') return issue.origin === 'array';
  return UNSTORABLE.some((problem) => problem === issue.message);
}
