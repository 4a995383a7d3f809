import type { Decision } from '@mendalong/shared/contracts/ownChanges';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { Times } from '@mendalong/shared/contracts/taskTiming';
import { taskTemplate, testPathway } from './testPathway';

/** The test clock begins at 10:00 on this Monday, in New York. */
export const TODAY = '2027-03-01';

export function timesAt(...clockTimes: string[]): Times {
  return clockTimes.map((at, slot) => ({ slot, at }));
}

export const waterTablet = taskTemplate('Water tablet', {
  kind: 'medicine',
  instructions: 'One tablet.',
  times: timesAt('11:00', '20:00'),
  dayTo: 90,
  keepsDates: true,
});

export const tabletPathway: PathwayDefinition = {
  ...testPathway,
  taskTemplates: [waterTablet],
  assessments: [],
  alertRules: [],
};

/** A change to the water tablet from today and for good, unless `fields` say otherwise. */
export function tabletChange(
  action: 'stop_task' | 'amend_task' | 'redate_task',
  fields: object = {}
): Decision {
  return { action, templateId: waterTablet.id, from: TODAY, until: null, ...fields };
}

/** Three days of another medicine, unless `fields` say otherwise. */
export function extraTablet(fields: object = {}): Decision {
  return {
    action: 'add_task',
    title: 'Extra tablet',
    instructions: 'With food.',
    kind: 'medicine',
    frequency: 'daily',
    from: TODAY,
    until: '2027-03-03',
    ...fields,
  };
}
