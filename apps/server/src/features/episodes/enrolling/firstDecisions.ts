import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { Decision } from '@mendalong/shared/contracts/ownChanges';
import { READING_FIELDS } from '@mendalong/shared/readings/catalogue';

interface FirstDecision {
  /** Where it stands in the request, for a refusal to name. */
  path: string;
  decision: Decision;
}

/** The options and targets that were given on enrolling, as the patient's first own changes. */
export function firstDecisions({ options = {}, targets = {} }: EnrolRequest): FirstDecision[] {
  const decisions: FirstDecision[] = [];
  const answered = Object.entries(options).filter(([, answer]) => answer !== null);
  if (answered.length > 0) {
    const answers = Object.fromEntries(answered);
    decisions.push({ path: 'options', decision: { action: 'answer_options', answers } });
  }
  for (const { field } of READING_FIELDS) {
    const value = targets[field];
    if (value === undefined) continue;
    decisions.push({ path: `targets.${field}`, decision: { action: 'set_target', field, value } });
  }
  return decisions;
}
