import type { Reason } from '#errors/refusal';

export const assessmentNotInPlan: Reason = {
  status: 404,
  code: 'assessment_not_in_plan',
  en: 'These questions are not part of the care plan.',
  es: 'Estas preguntas no forman parte del plan de atención.',
};

export const answersIncomplete: Reason = {
  status: 400,
  code: 'answers_incomplete',
  en: 'A required answer is missing, or does not fit its question.',
  es: 'Falta una respuesta obligatoria, o no corresponde a su pregunta.',
};
