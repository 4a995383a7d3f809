import type { Reason } from '#errors/refusal';

export const assessmentNotInPlan: Reason = {
  status: 404,
  code: 'assessment_not_in_plan',
  en: 'These questions are not part of the care plan.',
  es: 'Estas preguntas no forman parte del plan de atención.',
};
