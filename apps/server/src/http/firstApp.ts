import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Alert } from '@mendalong/shared/contracts/alerts';
import { APP_VERSION_HEADER } from '@mendalong/shared/contracts/appVersion';
import type { AuditSubject } from '@mendalong/shared/contracts/audit';
import type { Dispatch } from '@mendalong/shared/contracts/dispatches';
import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import { typeWatched } from '@mendalong/shared/readings/readingsInUse';
import { isBuiltInLimit } from '@mendalong/shared/rules/builtInLimits';
import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

const TYPES_OF_FIRST_APP: MeasurementType[] = [
  'steps',
  'sleep',
  'heart_rate',
  'blood_pressure',
  'weight',
  'glucose',
];

/** Each newer part of a record, with the nearest one that app 0.1.0 knows. */
const SUBJECTS_FOR_FIRST_APP: Partial<Record<AuditSubject, AuditSubject>> = {
  contacts: 'enrolment',
  photos: 'replies',
};

/** App 0.1.0 is the only one that sends no version, so it cannot be asked to update. */
export const MayBeFirstApp = createParamDecorator(
  (_data, context) =>
    !context.switchToHttp().getRequest<FastifyRequest>().headers[APP_VERSION_HEADER]
);

/** That app refuses a whole reply that names a newer kind of reading, even one that nobody uses. */
export function isLimitUnknownToFirstApp(rule: AlertRule): boolean {
  return (
    isBuiltInLimit(rule) && !TYPES_OF_FIRST_APP.some((type) => type === typeWatched(rule.watch))
  );
}

/** That app also refuses a whole page of a log that names a newer part of the record. */
export function subjectForFirstApp(subject: AuditSubject): AuditSubject {
  return SUBJECTS_FOR_FIRST_APP[subject] ?? subject;
}

/** That app refuses a reason that it does not know, so it shows the colleague on call as covering. */
export function alertForFirstApp(alert: Alert): Alert {
  const calls = alert.calls.map((call): Dispatch =>
    call.reason === 'on_call' ? { ...call, reason: 'cover' } : call
  );
  return { ...alert, calls };
}
