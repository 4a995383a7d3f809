import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { Day } from '@mendalong/shared/contracts/today';
import { addDays } from '@mendalong/shared/rules/calendar';
import { forecastDays } from '@mendalong/shared/rules/forecast';
import { countsFromProcedure } from '@mendalong/shared/rules/procedureTasks';
import type { Schedule } from '@mendalong/shared/rules/stages';
import { hasDueDay } from '@mendalong/shared/rules/timePoints';
import { phoneZone } from '#localization/localDates.ts';

/** What the administrator can change about the patient of a preview. */
export interface SamplePatient {
  procedureTime: string;
  /** The options that are answered yes. All the others are answered no. */
  optionIds: string[];
}

export const PLAIN_PATIENT: SamplePatient = { procedureTime: '10:00', optionIds: [] };

export function sampleSchedule(
  { options = [] }: PathwayDefinition,
  startDate: string,
  { procedureTime, optionIds }: SamplePatient
): Schedule {
  const answers = Object.fromEntries(options.map(({ id }) => [id, optionIds.includes(id)]));
  return {
    startDate,
    startTime: procedureTime,
    hold: null,
    isPaused: false,
    ownChanges: [{ action: 'answer_options', answers, id: '', revision: 1 }],
  };
}

/** A day of the draft, for a patient who joined in good time and has done all that came before. */
export function previewDay(
  definition: PathwayDefinition,
  schedule: Schedule,
  stageDay: number
): Day | undefined {
  if (definition.stages.length === 0) return undefined;
  const date = addDays(schedule.startDate, stageDay - 1);
  // A time point is left unanswered, so that every day of its window shows it.
  const asked = definition.assessments
    .filter(hasDueDay)
    .filter(({ dueDayOffset }) => dueDayOffset < stageDay);
  const history = {
    givenTasks: definition.taskTemplates
      .filter((task) => task.dayFrom < stageDay && !countsFromProcedure(task))
      .map(({ id }) => ({ templateId: id, dueDate: addDays(date, -1), slot: 0, isSettled: true })),
    answered: Object.fromEntries(asked.map(({ id }) => [id, addDays(date, -1)])),
  };
  // No clock runs in a preview, and nothing is sent, so neither instants nor a version are needed.
  const span = { date, startsAt: '', endsAt: '' };
  const [day] = forecastDays(
    { ...definition, versionId: '' },
    schedule,
    [span],
    history,
    phoneZone
  );
  // Only the tasks of earlier days would need a call, and this patient has done those.
  return day && { ...day, tasks: day.tasks.filter(({ needsCall }) => !needsCall) };
}
