import type { Reason } from '#errors/refusal';

export const readmissionInFuture: Reason = {
  status: 400,
  code: 'readmission_in_future',
  en: 'The day of a readmission can’t be in the future.',
  es: 'El día de un reingreso no puede ser futuro.',
};

export const readmissionBeforeStart: Reason = {
  status: 400,
  code: 'readmission_before_start',
  en: 'The day of a readmission can’t be before this episode’s start date.',
  es: 'El día de un reingreso no puede ser anterior a la fecha de inicio de este episodio.',
};
