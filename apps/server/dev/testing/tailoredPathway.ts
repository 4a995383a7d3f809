import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Decision } from '@mendalong/shared/contracts/ownChanges';
import type { PathwayDefinition, Target } from '@mendalong/shared/contracts/pathways';
import type { PatientOption } from '@mendalong/shared/contracts/patientOptions';
import { randomUUID } from 'node:crypto';
import { gettingReady, taskTemplate, testPathway } from './testPathway';

export const stoma: PatientOption = { id: randomUUID(), label: 'Has a stoma' };

export const dryWeight: Target = {
  id: randomUUID(),
  label: 'Dry weight',
  field: 'weight',
  defaultValue: null,
};

export const waterTablet = taskTemplate('Water tablet', { dayFrom: -6, dayTo: 21 });

const aboveDryWeight: AlertRule = {
  id: randomUUID(),
  watch: { kind: 'target', field: 'weight', direction: 'up' },
  operator: 'gt',
  threshold: 2,
  severity: 'medium',
  advice: '',
};

/** It has one option, one target that a rule needs, and a drink five hours before the procedure. */
export const tailoredPathway: PathwayDefinition = {
  stages: testPathway.stages,
  contentItems: [],
  taskTemplates: [
    waterTablet,
    taskTemplate('Change the bag', { onlyFor: { match: 'any', optionIds: [stoma.id] } }),
    taskTemplate('Last drink', {
      stageId: gettingReady.id,
      frequency: 'once',
      offsets: [{ slot: 0, minutes: -300 }],
      dayFrom: 0,
      dayTo: 1,
    }),
  ],
  assessments: [],
  alertRules: [aboveDryWeight],
  options: [stoma],
  targets: [dryWeight],
};

/** Enrols with nothing left open. */
export const allAnswered = {
  startTime: '18:00',
  options: { [stoma.id]: false },
  targets: { weight: 71 },
};

export const holdWaterTablet: Decision = {
  action: 'stop_task',
  templateId: waterTablet.id,
  from: '2027-03-03',
  until: '2027-03-05',
};
