import type { AsNeededTask } from '../contracts/asNeeded';
import type { TaskTemplate } from '../contracts/pathways';
import { wordingOf } from './buildTask';
import { revisionOf } from './ownChanges';
import { amendedOn, templatesFor } from './patientTemplates';
import type { Schedule } from './stages';
import { fallsOn } from './taskDays';
import type { PathwayVersion } from './versions';

/** The as-needed tasks that the patient has on a date. */
export function asNeededOn(
  pathway: PathwayVersion,
  schedule: Schedule,
  date: string
): AsNeededTask[] {
  if (schedule.isPaused) return [];
  return templatesFor(pathway, schedule)
    .map((template) => amendedOn(template, schedule, date))
    .filter(({ frequency }) => frequency === 'as_needed')
    .filter((template) => fallsOn(pathway.stages, schedule, template, date))
    .map((template) => asNeededTask(pathway, revisionOf(schedule), template));
}

export function asNeededTask(
  version: PathwayVersion,
  revision: number,
  template: TaskTemplate
): AsNeededTask {
  return {
    templateId: template.id,
    versionId: version.versionId,
    revision,
    ...wordingOf(version, template),
    limits: template.limits ?? {},
  };
}
