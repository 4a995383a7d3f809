import { z } from 'zod';
import { idSchema } from './fields';
import { contentItemSchema } from './pathways';

/** The screen that a tap on a push opens. */
const pushTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('patient'), enrolmentId: idSchema }),
  z.object({ screen: z.literal('availability') }),
  z.object({ screen: z.literal('update'), enrolmentId: idSchema, updateId: idSchema }),
  z.object({ screen: z.literal('today'), enrolmentId: idSchema }),
  z.object({
    screen: z.literal('libraryItem'),
    enrolmentId: idSchema,
    itemId: idSchema,
    kind: contentItemSchema.shape.kind,
  }),
]);
export type PushTarget = z.infer<typeof pushTargetSchema>;

export const pushSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  body: z.string(),
  target: pushTargetSchema,
});
export type Push = z.infer<typeof pushSchema>;
