import type { OnlyFor, OptionAnswers } from '../contracts/patientOptions';
import { standingChanges } from './ownChanges';
import type { Schedule } from './stages';

interface Limited {
  onlyFor?: OnlyFor;
}

export function optionAnswersOf(schedule: Schedule): OptionAnswers {
  const answers = standingChanges(schedule, 'answer_options').map((change) => change.answers);
  return Object.fromEntries(answers.flatMap((each) => Object.entries(each)));
}

/** Tasks, content and assessments wait until staff's answers say that they are for this patient. */
export function isForPatient(item: Limited, schedule: Schedule): boolean {
  return fits(item, schedule) === true;
}

/** A rule applies until staff's answers say that it does not. */
export function mayBeForPatient(item: Limited, schedule: Schedule): boolean {
  return fits(item, schedule) !== false;
}

/** Null while that depends on an unanswered option. */
function fits({ onlyFor }: Limited, schedule: Schedule): boolean | null {
  if (!onlyFor) return true;
  const answers = optionAnswersOf(schedule);
  const given = onlyFor.optionIds.map((id) => answers[id] ?? null);
  if (given.includes(true)) return onlyFor.match === 'any';
  return given.includes(null) ? null : onlyFor.match === 'none';
}
