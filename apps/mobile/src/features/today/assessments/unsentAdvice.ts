import { hasAdvice, mostUrgentFirst } from '@mendalong/shared/rules/advice';
import { askedQuestions } from '@mendalong/shared/rules/conditions';
import { responseBreaches } from '@mendalong/shared/rules/responseBreaches';
import { needsRun } from '@mendalong/shared/rules/runs';
import type { ShownAdvice } from '#features/help/shownAdvice.ts';
import type { StartedAssessment } from '#store/startedAssessments.ts';
import { isUrgent } from '#store/urgentEntries.ts';
import { answersOf } from './checkInput';

/** The urgent advice that these answers would bring if they were sent as they stand. */
export function unsentAdvice({ assessment, inputs, savedAt }: StartedAssessment): ShownAdvice[] {
  const rules = assessment.rules.filter((rule) => !needsRun(rule));
  const breaches = mostUrgentFirst(
    responseBreaches(rules, assessment, answersOf(assessment.questions, inputs))
  );
  const madeAt = new Date(savedAt).toISOString();
  return [...breaches.filter(hasAdvice), ...breaches.filter((breach) => !hasAdvice(breach))]
    .map(({ rule, value }) => ({
      rule,
      value,
      entryId: assessment.assessmentId,
      occurredAt: madeAt,
      enteredAt: madeAt,
      isCorrected: false,
      isSeen: false,
      isUnsent: true,
    }))
    .filter(isUrgent);
}

/**
 * An emergency must not wait for the last question. The one in view is left out, because its answer
 * may be a slip of the finger or half typed.
 */
export function emergencySoFar(started: StartedAssessment): ShownAdvice[] {
  const { questions } = started.assessment;
  const passed = askedQuestions(questions, answersOf(questions, started.inputs)).slice(
    0,
    started.position
  );
  const inputs = Object.fromEntries(passed.map(({ id }) => [id, started.inputs[id]]));
  return unsentAdvice({ ...started, inputs }).filter(({ rule }) => rule.action === 'emergency');
}

export function hasUrgentAnswer(started: StartedAssessment): boolean {
  return unsentAdvice(started).length > 0;
}
