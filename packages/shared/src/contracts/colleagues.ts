import { z } from 'zod';
import { idSchema } from './fields';

/** An active member of staff or administrator, who can be given patients or cover for someone. */
export const colleagueSchema = z.object({ id: idSchema, name: z.string(), isAway: z.boolean() });
export type Colleague = z.infer<typeof colleagueSchema>;
