import { HOUR_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import type { Language } from '@mendalong/shared/text/language';
import type { Reason } from '#errors/refusal';

export function tooManyRequests(waitMs: number): Reason {
  return {
    status: 429,
    code: 'too_many_requests',
    en: `That has been tried too many times. Try again ${describeWait(waitMs, 'en')}.`,
    es: `Se ha intentado demasiadas veces. Inténtelo de nuevo ${describeWait(waitMs, 'es')}.`,
  };
}

function describeWait(waitMs: number, language: Language): string {
  const wording = new Intl.RelativeTimeFormat(language);
  if (waitMs > HOUR_MS) return wording.format(Math.ceil(waitMs / HOUR_MS), 'hour');
  return wording.format(Math.ceil(waitMs / MINUTE_MS), 'minute');
}
