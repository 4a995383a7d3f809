import { fieldsIn } from '../contracts/fieldsIn';
import { taskWordsSchema, type TaskTemplate } from '../contracts/pathways';
import { linkedContentSchema, type Task } from '../contracts/tasks';
import { withNotes } from './taskNotes';
import { itemOf, type PathwayVersion } from './versions';

/** Which task it is and what has happened to it, without the words that its version gives it. */
export type TaskInstance = Omit<Task, keyof TaskTemplate | 'content' | 'note'>;

export function buildTask(version: PathwayVersion, instance: TaskInstance): Task {
  const template = itemOf(version.taskTemplates, instance.templateId);
  const linked = version.contentItems.find(({ id }) => id === template.contentItemId);
  const content = linked ? fieldsIn(linkedContentSchema, linked) : null;
  return withNotes(
    { ...instance, ...fieldsIn(taskWordsSchema, template), content },
    instance.notes
  );
}
