import type { PendingAssessment } from '@mendalong/shared/contracts/responses';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import type { Offer } from '@mendalong/shared/rules/taskOffer';
import { groupByTemplate, knownTimeOf, nearestTime } from '@mendalong/shared/rules/taskTimes';

const PARTS_OF_DAY = ['morning', 'afternoon', 'evening'] as const;
type PartOfDay = (typeof PARTS_OF_DAY)[number];
type GroupName = 'call' | PartOfDay | 'anyTime';

/** Where Today puts each task and assessment. An id is that of a template or an assessment. */
export interface Arrangement {
  /** What to do next. For a task, `slot` says which of its times. */
  lead: { id: string; slot?: number } | undefined;
  groups: { name: GroupName; ids: string[] }[];
  /** The tasks with no time left to do. */
  settledIds: string[];
}

interface DayAsItStands {
  tasks: Task[];
  assessments: Pick<PendingAssessment, 'assessmentId'>[];
  offerOf: (task: Task) => Offer;
  nowMs: number;
  /** Something above the list, such as advice, comes first. Nothing in the list then leads. */
  needsAttention?: boolean;
}

/** By the phone's own clock, as the times are shown. */
export function partOfDayAt(instantMs: number): PartOfDay {
  const hour = new Date(instantMs).getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function arrangeDay(day: DayAsItStands): Arrangement {
  const templates = groupByTemplate(day.tasks);
  const waiting = templates
    .flatMap((times) => nextTimeOf(times, day) ?? [])
    .sort((first, second) => instantOf(first) - instantOf(second));
  const lead = day.needsAttention ? undefined : leadOf(waiting, day);
  const isEarly = (task: Task): boolean => day.offerOf(task) === 'early';
  const earlyLast = [...waiting.filter((task) => !isEarly(task)), ...waiting.filter(isEarly)];
  const listed = [
    ...earlyLast.map((task) => ({ id: task.templateId, group: groupOf(task) })),
    ...day.assessments.map(({ assessmentId }) => ({ id: assessmentId, group: 'anyTime' })),
  ].filter(({ id }) => id !== lead?.id);

  return {
    lead,
    groups: groupOrderAt(day.nowMs)
      .map((name) => ({
        name,
        ids: listed.filter(({ group }) => group === name).map(({ id }) => id),
      }))
      .filter(({ ids }) => ids.length > 0),
    settledIds: templates
      .filter((times) => times.every(({ state }) => state !== 'due'))
      .map(([{ templateId }]) => templateId),
  };
}

/** The time by which a template is placed: the nearest that has come, or else the next that will. */
function nextTimeOf(times: Task[], { offerOf, nowMs }: DayAsItStands): Task | undefined {
  const due = times.filter(({ state }) => state === 'due');
  const possible = due.filter((task) => offerOf(task) !== 'late');
  const come = possible.filter((task) => offerOf(task) === 'open' && hasCome(task, nowMs));
  return (
    due.find(({ needsCall }) => needsCall) ?? nearestTime(come, nowMs) ?? possible[0] ?? due.at(-1)
  );
}

/** As with a dose, a task's time begins an hour early. */
function hasCome(task: Task, nowMs: number): boolean {
  return instantOf(task) <= nowMs + HOUR_MS;
}

/** A dose that is not offered never leads, so that nothing urges it to be taken. */
function leadOf(waiting: Task[], day: DayAsItStands): Arrangement['lead'] {
  const open = waiting.filter((task) => day.offerOf(task) === 'open');
  const pressing =
    waiting.find(({ needsCall }) => needsCall) ??
    open.find(({ kind }) => kind === 'medicine') ??
    open.find((task) => hasCome(task, day.nowMs));
  const [assessment] = day.assessments;
  if (!pressing && assessment) return { id: assessment.assessmentId };

  const task = pressing ?? open.find(({ dueAt }) => dueAt === null) ?? open[0];
  return task && { id: task.templateId, slot: task.slot };
}

function groupOf(task: Task): GroupName {
  if (task.needsCall) return 'call';
  return task.dueAt === null ? 'anyTime' : partOfDayAt(Date.parse(task.dueAt));
}

/** What can be done at any time stands above the parts of the day that have not begun. */
function groupOrderAt(nowMs: number): GroupName[] {
  const begun = PARTS_OF_DAY.indexOf(partOfDayAt(nowMs)) + 1;
  return ['call', ...PARTS_OF_DAY.slice(0, begun), 'anyTime', ...PARTS_OF_DAY.slice(begun)];
}

function instantOf(task: Task): number {
  const time = knownTimeOf(task);
  return time === null ? Number.MAX_SAFE_INTEGER : Date.parse(time);
}
