import {
  alertSchema,
  alertsLeftSchema,
  type AcknowledgeAlertsRequest,
  type Alert,
  type AlertsLeft,
} from '@mendalong/shared/contracts/alerts';
import type { ApiClient } from './client';
import { defineList } from './query';

export const alertsQuery = defineList({
  item: alertSchema,
  keyOf: ({ id }) => id,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/alerts`,
});

export function acknowledgeAlerts(
  api: ApiClient,
  enrolmentId: string,
  alerts: Alert[]
): Promise<AlertsLeft> {
  return api.post(
    `/enrolments/${enrolmentId}/alerts/acknowledge`,
    asSeen(alerts),
    alertsLeftSchema
  );
}

export function resolveAlerts(
  api: ApiClient,
  enrolmentId: string,
  alerts: Alert[],
  note: string
): Promise<AlertsLeft> {
  const request = { ...asSeen(alerts), note };
  return api.post(`/enrolments/${enrolmentId}/alerts/resolve`, request, alertsLeftSchema);
}

export function addAlertNote(
  api: ApiClient,
  enrolmentId: string,
  alertId: string,
  note: string
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/alerts/${alertId}/notes`, { note });
}

function asSeen(alerts: Alert[]): AcknowledgeAlertsRequest {
  return {
    alerts: alerts.map(({ id, breaches, breachCount }) => ({
      alertId: id,
      seenBreaches: breaches.length,
      seenBreachCount: breachCount,
    })),
  };
}
