import { z } from 'zod';
import { idSchema } from './fields';
import { pushSchema } from './pushes';

export const LIVE_PATH = '/live';

export const HEARTBEAT_MS = 25_000;

/** The WebSocket close code for a token that is not, or is no longer, signed in. */
export const NOT_SIGNED_IN = 4401;

/** The close code for an app that has to be updated. */
export const APP_TOO_OLD = 4426;

/** The close code for the oldest connection of a session or a user who has too many. */
export const TOO_MANY_CONNECTIONS = 4429;

export const phoneFrameSchema = z.discriminatedUnion('kind', [
  // The token travels in the first frame, because proxies log addresses.
  z.object({ kind: z.literal('hello'), token: z.string(), appVersion: z.string().optional() }),
  z.object({ kind: z.literal('shown'), pushId: idSchema }),
]);
export type PhoneFrame = z.infer<typeof phoneFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('ready') }),
  z.object({ kind: z.literal('heartbeat') }),
  z.object({ kind: z.literal('changed') }),
  z.object({ kind: z.literal('push'), push: pushSchema }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

/** Undefined for text that is not JSON, or does not fit. */
export function readJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
