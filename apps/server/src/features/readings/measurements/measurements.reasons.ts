import { measurementProblems } from '@mendalong/shared/text/problems/measurements';
import type { Reason } from '#errors/refusal';

export const notThePatientsPhone: Reason = {
  status: 403,
  code: 'not_the_patients_phone',
  en: 'Only the patient’s own phone can send readings from its health store.',
  es: 'Solo el teléfono del paciente puede enviar mediciones de su app de salud.',
};

export const measuredInFuture: Reason = {
  status: 400,
  code: 'measured_in_future',
  ...measurementProblems.measuredInFuture,
};
