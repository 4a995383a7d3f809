import type { Reason } from '#errors/refusal';

export const listChanged: Reason = {
  status: 409,
  code: 'list_changed',
  en: 'The list has changed, so nothing was sent. Check the number of patients and send again.',
  es: 'La lista ha cambiado y no se envió nada. Revise el número de pacientes y envíelo de nuevo.',
};

export const listTooLong: Reason = {
  status: 400,
  code: 'list_too_long',
  en: 'An update can go to at most 10,000 patients at once. Narrow the list first.',
  es: 'Un mensaje puede enviarse a 10 000 pacientes como máximo. Acote primero la lista.',
};
