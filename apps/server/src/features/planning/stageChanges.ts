import type { EpisodeEvent } from '@mendalong/shared/contracts/episodeHistory';
import type { Stage } from '@mendalong/shared/contracts/pathways';
import { stageSpans } from '@mendalong/shared/rules/stageSpans';
import { plannedStartOf, stageOn } from '@mendalong/shared/rules/stages';
import type { EnrolmentEvent } from '#features/enrolments/history.repository';
import { joined, type Cohort } from './cohort';

/** After an outage there may be several for one patient, each with the date on which it began. */
export function stagesEntered(cohort: Cohort): EnrolmentEvent[] {
  const { stages } = cohort.pathway;
  return joined(cohort).flatMap(({ enrolmentId, schedule, plannedThrough }) => {
    const before = stages.indexOf(stageOn(stages, schedule, plannedThrough));
    const now = stages.indexOf(stageOn(stages, schedule, cohort.today));
    return stages.slice(before + 1, now + 1).map((stage) => ({
      enrolmentId,
      date: plannedStartOf(stage, schedule.startDate),
      event: { kind: 'stage_entered', stage },
    }));
  });
}

/** An event for each patient whose stage, or its name, no longer matches their history. */
export function stagesChanged(cohort: Cohort, latest: EnrolmentEvent[]): EnrolmentEvent[] {
  const { pathway, today } = cohort;
  const recorded = new Map(latest.map((entry) => [entry.enrolmentId, stageSpans([entry]).at(-1)]));
  return joined(cohort).flatMap(({ enrolmentId, schedule }) => {
    const stage = stageOn(pathway.stages, schedule, today);
    const event = changeTo(stage, recorded.get(enrolmentId)?.stage);
    return event ? [{ enrolmentId, date: today, event }] : [];
  });
}

function changeTo(stage: Stage, before: Stage | undefined): EpisodeEvent | null {
  if (stage.id !== before?.id) return { kind: 'stage_entered', stage };
  if (stage.name !== before.name) return { kind: 'stage_renamed', stage, formerName: before.name };
  return null;
}
