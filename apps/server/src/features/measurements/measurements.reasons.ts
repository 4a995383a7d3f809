import { measurementProblems } from '@mendalong/shared/text/problems/measurements';
import type { Reason } from '../../errors/refusal';

export const measuredInFuture: Reason = {
  status: 400,
  code: 'measured_in_future',
  ...measurementProblems.measuredInFuture,
};
