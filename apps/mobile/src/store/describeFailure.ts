import type { TFunction } from 'i18next';
import { ApiError } from '#services/api/apiError.ts';

export function describeFailure(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) return t('common.unexpected');
  if (!error.reply) return t('common.unreachable');
  const { reason, detail } = error.reply;
  return detail ? `${reason} ${detail}` : reason;
}
