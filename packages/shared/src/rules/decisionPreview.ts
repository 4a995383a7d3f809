import type { DecisionPreview, PreviewedRule } from '../contracts/decisionPreview';
import type { OwnChange } from '../contracts/ownChanges';
import type { PlanItem } from '../contracts/planChanges';
import { addDays } from './calendar';
import { rulePart } from './pathwayParts';
import { isForPatient } from './patientOptions';
import { rulesForPatient, type PatientThresholds } from './patientRules';
import { previewChange } from './planPreview';
import { reachedDay, stageDayOn, type Schedule } from './stages';
import { hasDueDay } from './timePoints';
import { effectsOnTask, type Comparison } from './taskEffects';
import type { PathwayVersion } from './versions';

/** What the latest change of `after` does from today on, however far ahead that is. */
export function previewDecision(
  comparison: Comparison<PathwayVersion>,
  thresholds: PatientThresholds
): Omit<DecisionPreview, 'change' | 'tasksToday'> {
  const { pathway, before, after, today, zone } = comparison;
  const soon = previewChange(pathway, before, after, today, zone);
  const withLater = (items: PlanItem[], schedule: Schedule, other: Schedule): PlanItem[] => [
    ...items.filter(({ kind }) => kind !== 'task'),
    ...laterItemsOnlyIn(pathway, schedule, other, today).filter(
      ({ id }) => !items.some((item) => item.id === id)
    ),
  ];
  return {
    ...soon,
    stops: withLater(soon.stops, before.schedule, after.schedule),
    starts: withLater(soon.starts, after.schedule, before.schedule),
    tasks: touchedTaskIds(comparison).flatMap((id) => effectsOnTask(comparison, id)),
    stoppingRules: rulesOnlyIn(pathway, before.schedule, after.schedule, thresholds),
    startingRules: rulesOnlyIn(pathway, after.schedule, before.schedule, thresholds),
  };
}

function touchedTaskIds({ pathway, before, after }: Comparison): string[] {
  const changes = after.schedule.ownChanges ?? [];
  const idsTouchedBy = (change: OwnChange | undefined): string[] => {
    if (!change) return [];
    if (change.action === 'undo') {
      return idsTouchedBy(changes.find(({ id }) => id === change.changeId));
    }
    if (change.action === 'add_task') return [change.id];
    if ('templateId' in change) return [change.templateId];
    return pathway.taskTemplates
      .filter((task) => isForPatient(task, before.schedule) !== isForPatient(task, after.schedule))
      .map(({ id }) => id);
  };
  return idsTouchedBy(changes.at(-1));
}

/** The content and assessments still to come that one schedule's answers allow and the other's do not. */
function laterItemsOnlyIn(
  { stages, contentItems, assessments }: PathwayVersion,
  schedule: Schedule,
  other: Schedule,
  today: string
): PlanItem[] {
  const nextTimePoints = assessments.flatMap((item) => {
    const next = item.timePoints?.find(
      ({ opensDay }) => opensDay > stageDayOn(schedule.startDate, today)
    );
    return next ? [{ item, kind: 'assessment' as const, day: next.opensDay }] : [];
  });
  return [
    ...contentItems.map((item) => ({ item, kind: 'content' as const, day: item.releaseDayOffset })),
    ...assessments
      .filter(hasDueDay)
      .map((item) => ({ item, kind: 'assessment' as const, day: item.dueDayOffset })),
    ...nextTimePoints,
  ]
    .filter(({ item }) => isForPatient(item, schedule) && !isForPatient(item, other))
    .sort((first, second) => first.day - second.day)
    .flatMap(({ item, kind, day }) => {
      const { id, title, stageId } = item;
      const keepsDates = nextTimePoints.some((point) => point.item === item);
      const dayToday = keepsDates
        ? stageDayOn(schedule.startDate, today)
        : reachedDay(stages, schedule, stageId, today);
      if (dayToday === null || day <= dayToday) return [];
      return [{ id, kind, title, date: addDays(today, day - dayToday) }];
    });
}

function rulesOnlyIn(
  pathway: PathwayVersion,
  schedule: Schedule,
  other: Schedule,
  thresholds: PatientThresholds
): PreviewedRule[] {
  const otherIds = rulesForPatient(pathway, { schedule: other, thresholds }).map(({ id }) => id);
  return rulesForPatient(pathway, { schedule, thresholds })
    .filter(({ id }) => !otherIds.includes(id))
    .map((rule) => {
      const { title, choices } = rulePart(pathway, rule);
      return { rule, subject: title, choices };
    });
}
