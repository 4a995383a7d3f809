import { fieldsIn } from '../contracts/fieldsIn';
import { taskWordsSchema, type TaskTemplate } from '../contracts/pathways';
import { linkedContentSchema, type Task } from '../contracts/tasks';
import { asOfRevision } from './ownChanges';
import { findTemplate } from './patientTemplates';
import { countsFromProcedure } from './procedureTasks';
import type { Schedule } from './stages';
import { taskKindOf, withNotes } from './taskNotes';
import type { PathwayVersion } from './versions';

/** Which task it is and what has happened to it, without the words that its version gives it. */
export type TaskInstance = Omit<Task, keyof TaskTemplate | 'content' | 'note'>;

export function buildTask(
  version: PathwayVersion,
  schedule: Schedule,
  instance: TaskInstance
): Task {
  const template = templateAsIssued(version, schedule, instance);
  if (!template) throw new Error(`The plan has no task ${instance.templateId}.`);
  const task = { ...instance, ...wordingOf(version, template) };
  const offset = countsFromProcedure(template)
    ? template.offsets?.find(({ slot }) => slot === instance.slot)
    : undefined;
  return withNotes(
    offset ? { ...task, minutesFromProcedure: offset.minutes } : task,
    instance.notes
  );
}

/** What a template gives each of its tasks to show. */
export function wordingOf(
  version: PathwayVersion,
  template: TaskTemplate
): Pick<Task, keyof typeof taskWordsSchema.shape | 'content'> {
  const linked = version.contentItems.find(({ id }) => id === template.contentItemId);
  const content = linked ? fieldsIn(linkedContentSchema, linked) : null;
  return { ...fieldsIn(taskWordsSchema, template), kind: taskKindOf(template), content };
}

/** The template as it read when the task was issued, whatever staff have changed since. */
export function templateAsIssued(
  version: PathwayVersion,
  schedule: Schedule,
  { templateId, dueDate, revision = 0 }: Pick<Task, 'templateId' | 'dueDate' | 'revision'>
): TaskTemplate | undefined {
  return findTemplate(version, asOfRevision(schedule, revision), templateId, dueDate);
}
