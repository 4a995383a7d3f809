import type { ResponseRecord } from '../contracts/responses';

/** When a response's answers were given, which cannot be after it was submitted. */
export function timeAnswered({ answeredAt, changedAt }: ResponseRecord): string {
  return answeredAt && Date.parse(answeredAt) < Date.parse(changedAt) ? answeredAt : changedAt;
}
