import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { Day } from '@mendalong/shared/contracts/today';
import { addDays } from '@mendalong/shared/rules/calendar';
import { forecastDays } from '@mendalong/shared/rules/forecast';
import { phoneZone } from '#localization/localDates.ts';

/** A day of the draft, for a patient who joined in good time and has done all that came before. */
export function previewDay(
  definition: PathwayDefinition,
  startDate: string,
  stageDay: number
): Day | undefined {
  if (definition.stages.length === 0) return undefined;
  const date = addDays(startDate, stageDay - 1);
  const asked = definition.assessments.filter(({ dueDayOffset }) => dueDayOffset < stageDay);
  const history = {
    givenTasks: definition.taskTemplates
      .filter(({ dayFrom }) => dayFrom < stageDay)
      .map(({ id }) => ({ templateId: id, dueDate: addDays(date, -1), slot: 0, isSettled: true })),
    answered: Object.fromEntries(asked.map(({ id }) => [id, addDays(date, -1)])),
  };
  // No clock runs in a preview, and nothing is sent, so neither instants nor a version are needed.
  const span = { date, startsAt: '', endsAt: '' };
  const schedule = { startDate, hold: null, isPaused: false };
  return forecastDays({ ...definition, versionId: '' }, schedule, [span], history, phoneZone)[0];
}
