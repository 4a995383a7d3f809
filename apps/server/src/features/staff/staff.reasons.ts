import type { Reason } from '#errors/refusal';

export const lastAdmin: Reason = {
  status: 409,
  code: 'last_admin',
  en: 'The clinic needs at least one administrator. Make someone else an administrator first.',
  es: 'El centro necesita al menos un administrador. Nombre antes a otra persona.',
};

export const successorUnavailable: Reason = {
  status: 409,
  code: 'successor_unavailable',
  en: 'Choose another active member of staff to take over the patients.',
  es: 'Elija a otro miembro activo del personal para hacerse cargo de los pacientes.',
};

export const staffStatusChanged: Reason = {
  status: 409,
  code: 'staff_status_changed',
  en: 'This person’s account has changed since you opened it. Please look at it again.',
  es: 'La cuenta de esta persona ha cambiado desde que la abrió. Revísela de nuevo.',
};
