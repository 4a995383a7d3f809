import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { randomUUID } from 'node:crypto';
import { painRule, testPathway } from './testPathway';

const painAbove = (threshold: number, severity: AlertRule['severity']): AlertRule => ({
  ...painRule,
  id: randomUUID(),
  threshold,
  severity,
});

/** A pain of 9 raises a high, a medium and a low alert. A pain of 4 breaks only the low one's rule. */
export const threeAlertsPathway: PathwayDefinition = {
  ...testPathway,
  alertRules: [painRule, painAbove(5, 'medium'), painAbove(3, 'low')],
};
