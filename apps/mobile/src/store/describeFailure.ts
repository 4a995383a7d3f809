import type { TFunction } from 'i18next';
import { ApiError } from '../services/api/apiError';

export function describeFailure(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) return t('common.unexpected');
  return error.reply?.reason ?? t('common.unreachable');
}
