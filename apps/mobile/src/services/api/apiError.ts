import type { ErrorReply } from '@mendalong/shared/contracts/errors';

export class ApiError extends Error {
  /** `reply` is null when our server gave no answer: no signal, a timeout, or a proxy's own page. */
  constructor(readonly reply: ErrorReply | null) {
    super(reply?.code ?? 'unreachable');
  }
}

export function refusalCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.reply?.code : undefined;
}
