import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import { APP_VERSION_HEADER } from '@mendalong/shared/contracts/appVersion';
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
