import type { ReadingField } from '../contracts/alertRules';
import { appointmentProblems } from './problems/appointments';
import { READING_FIELDS } from '../readings/catalogue';
import { describeLimits } from '../readings/describeLimits';
import type { Language, Translated } from './language';
import { accountProblems } from './problems/account';
import { commonProblems } from './problems/common';
import { keyMeasureProblems } from './problems/keyMeasures';
import { measurementProblems } from './problems/measurements';
import { optionProblems } from './problems/options';
import { pathwayProblems } from './problems/pathways';
import { providerProblems } from './problems/provider';
import { questionnaireImportProblems } from './problems/questionnaireImport';
import { questionnaireProblems } from './problems/questionnaires';
import { taskProblems } from './problems/tasks';
import { translationProblems } from './problems/translations';

const problems = {
  ...commonProblems,
  ...accountProblems,
  ...keyMeasureProblems,
  ...measurementProblems,
  ...optionProblems,
  ...pathwayProblems,
  ...questionnaireProblems,
  ...providerProblems,
  ...questionnaireImportProblems,
  ...taskProblems,
  ...translationProblems,
  ...appointmentProblems,
};
const problemsByName = new Map<string, Translated>(Object.entries(problems));

/** What is wrong with an input. Schemas give these names as their messages. */
export type Problem = keyof typeof problems | `${ReadingField}OutOfRange`;

/** zod's own messages are written for programmers, so people get a general sentence instead. */
export function describeProblem(message: string, language: Language): string {
  const reading = READING_FIELDS.find(({ field }) => message === `${field}OutOfRange`);
  if (reading) return describeLimits(reading.field, language);
  return (problemsByName.get(message) ?? problems.invalid)[language];
}
