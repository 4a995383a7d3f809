import { alertSchema, type Alert } from '@mendalong/shared/contracts/alerts';
import type { ApiClient } from './client';
import { defineList } from './query';

export const alertsQuery = defineList({
  item: alertSchema,
  keyOf: ({ id }) => id,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/alerts`,
});

export function acknowledgeAlert(api: ApiClient, enrolmentId: string, alert: Alert): Promise<void> {
  const request = { seenBreaches: alert.breaches.length };
  return api.post(`/enrolments/${enrolmentId}/alerts/${alert.id}/acknowledge`, request);
}

export function resolveAlert(
  api: ApiClient,
  enrolmentId: string,
  alert: Alert,
  note: string
): Promise<void> {
  const request = { note, seenBreaches: alert.breaches.length };
  return api.post(`/enrolments/${enrolmentId}/alerts/${alert.id}/resolve`, request);
}

export function addAlertNote(
  api: ApiClient,
  enrolmentId: string,
  alertId: string,
  note: string
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/alerts/${alertId}/notes`, { note });
}
