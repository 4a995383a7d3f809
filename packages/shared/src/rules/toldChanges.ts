import type { EpisodeEvent } from '../contracts/episodeHistory';
import type { ToldChange } from '../contracts/listedChanges';
import { decisionSchema, type Decision, type OwnChange } from '../contracts/ownChanges';
import type { PathwayDefinition } from '../contracts/pathways';
import { readStored } from '../contracts/stored';
import { asOfRevision, standingChanges } from './ownChanges';
import { isForPatient } from './patientOptions';
import { isStoppedOn, templatesFor } from './patientTemplates';
import { stageDayOn, type Schedule } from './stages';

export type MadeChange = Pick<ToldChange, 'revision' | 'madeAt' | 'date'>;

/** `pathway` is the version that the patient followed when the change was made. */
export function tellChange(
  pathway: PathwayDefinition,
  schedule: Schedule,
  { revision, madeAt, date }: MadeChange
): ToldChange {
  const [before, after] = [asOfRevision(schedule, revision - 1), asOfRevision(schedule, revision)];
  const change = after.ownChanges?.at(-1);
  if (!change) throw new Error('The schedule lacks a change that is stored');
  const earlier = earlierChange(change, before);
  return {
    id: change.id,
    revision,
    madeAt,
    date,
    decision: decisionOf(change),
    earlier: earlier ? decisionOf(earlier) : null,
    subject: subjectOf(earlier ?? change, pathway, before),
    ...(change.action === 'answer_options'
      ? {
          answers: (pathway.options ?? [])
            .filter(({ id }) => id in change.answers)
            .map(({ id, label }) => ({ label, answer: change.answers[id] ?? null })),
          starts: titlesOnlyIn(pathway, after, before, date),
          stops: titlesOnlyIn(pathway, before, after, date),
        }
      : { answers: [], starts: [], stops: [] }),
  };
}

/** An answer that starts and stops nothing is no news to the patient. */
export function concernsMembers({ decision, starts, stops }: ToldChange): boolean {
  return decision.action !== 'answer_options' || starts.length + stops.length > 0;
}

/** Without the options, which are written for staff. */
export function asMembersSeeIt<Told extends ToldChange>(change: Told): Told {
  if (change.decision.action !== 'answer_options') return change;
  return { ...change, decision: { action: 'answer_options', answers: {} }, answers: [] };
}

/** The change that an event of the history names, if it names one. */
export function changeNamedBy<Told extends ToldChange>(
  event: EpisodeEvent,
  changes: Told[]
): Told | undefined {
  if (event.kind !== 'plan_changed') return undefined;
  return changes.find(({ revision }) => revision === event.revision);
}

function decisionOf(change: OwnChange): Decision {
  return readStored(decisionSchema, change);
}

function earlierChange(change: OwnChange, before: Schedule): OwnChange | undefined {
  if (change.action === 'undo') return before.ownChanges?.find(({ id }) => id === change.changeId);
  if (!('appointmentId' in change)) return undefined;
  return standingChanges(before, 'set_appointment')
    .filter(({ appointmentId }) => appointmentId === change.appointmentId)
    .at(-1);
}

function subjectOf(change: OwnChange, pathway: PathwayDefinition, before: Schedule): string {
  if (change.action === 'set_target') {
    return pathway.targets?.find(({ field }) => field === change.field)?.label ?? '';
  }
  if (change.action === 'add_task') return change.title;
  if (!('templateId' in change)) return '';
  const ownTasks = (before.ownChanges ?? []).filter((own) => own.action === 'add_task');
  const task = [...pathway.taskTemplates, ...ownTasks].find(({ id }) => id === change.templateId);
  return task?.title ?? '';
}

/** What one schedule's answers allow and the other's do not. A task that is over is left out. */
function titlesOnlyIn(
  pathway: PathwayDefinition,
  schedule: Schedule,
  other: Schedule,
  date: string
): string[] {
  const day = stageDayOn(schedule.startDate, date);
  const tasks = templatesFor(pathway, schedule)
    .filter(({ dayTo }) => schedule.hold !== null || dayTo >= day)
    .filter(({ id }) => !isStoppedOn(id, schedule, date));
  const titles = [...tasks, ...pathway.assessments, ...pathway.contentItems]
    .filter((item) => isForPatient(item, schedule) && !isForPatient(item, other))
    .map(({ title }) => title);
  return [...new Set(titles)];
}
