import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { randomUUID } from 'node:crypto';
import { testPathway } from './testPathway';

export const fastHeartRule: AlertRule = {
  id: randomUUID(),
  watch: { kind: 'reading', field: 'heart_rate' },
  operator: 'gt',
  threshold: 120,
  severity: 'high',
  advice: 'Sit down, rest and call your care team.',
};

export const weightGainRule: AlertRule = {
  id: randomUUID(),
  watch: { kind: 'rise', field: 'weight', days: 3 },
  operator: 'gt',
  threshold: 2,
  severity: 'high',
  advice: 'A quick gain can mean fluid. Call your care team today.',
};

export const noWeightRule: AlertRule = {
  id: randomUUID(),
  watch: { kind: 'no_reading', type: 'weight' },
  operator: 'eq',
  threshold: 3,
  severity: 'medium',
  advice: '',
};

/** It has no tasks, so days can pass without an adherence alert. */
export function pathwayWatching(...alertRules: AlertRule[]): PathwayDefinition {
  return { ...testPathway, taskTemplates: [], alertRules };
}
