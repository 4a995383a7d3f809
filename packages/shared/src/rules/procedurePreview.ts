import type { PlanPreview } from '../contracts/planChanges';
import { templatesFor, type TaskPathway } from './patientTemplates';
import type { PatientPlan } from './planPreview';
import { countsFromProcedure, dueAtOf } from './procedureTasks';
import { restOfToday, type IssuedTask } from './restOfToday';
import type { Schedule } from './stages';
import { planTasks } from './taskPlan';
import type { Zone } from './zone';

interface Moment {
  today: string;
  nowMs: number;
  zone: Zone;
  /** Today's tasks, as they stand before the change. */
  issued: IssuedTask[];
}

/** What a new start does to the tasks that count from the procedure's time. */
export function previewProcedureTasks(
  pathway: TaskPathway,
  before: Schedule,
  { schedule, givenTasks }: PatientPlan,
  { today, nowMs, zone, issued }: Moment
): Pick<PlanPreview, 'moves' | 'leftInPast'> {
  const templates = templatesFor(pathway, schedule).filter(countsFromProcedure);
  if (templates.length === 0) return {};
  const isSettled = (templateId: string, slot: number): boolean =>
    givenTasks.some(
      (task) => task.templateId === templateId && task.slot === slot && task.isSettled
    );
  const planned = planTasks(pathway, schedule, [today], givenTasks, zone);
  const late = restOfToday(planned, issued, nowMs).filter((task) => task.needsCall && task.dueAt);

  return {
    moves: templates
      .flatMap(({ id: templateId, title, offsets = [] }) =>
        offsets
          .filter(({ slot }) => !isSettled(templateId, slot))
          .flatMap((offset) => {
            const [from, to] = [dueAtOf(offset, before, zone), dueAtOf(offset, schedule, zone)];
            if (to === null || to === from || Date.parse(to) < nowMs) return [];
            return { templateId, slot: offset.slot, title, from, to };
          })
      )
      .sort((first, second) => first.to.localeCompare(second.to)),
    leftInPast: [...new Set(late.map(({ template }) => template.title))],
  };
}
