import type { Reason } from '#errors/refusal';

export const notUnderWay: Reason = {
  status: 409,
  code: 'not_under_way',
  en: 'This is possible only after the patient has joined and before they are discharged.',
  es: 'Esto solo es posible después de que el paciente se una y antes del alta.',
};
