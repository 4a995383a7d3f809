import type { Reason } from '#errors/refusal';

export const accessRevoked: Reason = {
  status: 403,
  code: 'access_revoked',
  en: 'You are no longer in this care circle.',
  es: 'Ya no forma parte de este círculo de cuidado.',
};

export const awaitingDeletion: Reason = {
  status: 409,
  code: 'awaiting_deletion',
  en: 'This patient has asked for their data to be deleted, so their record cannot be changed.',
  es: 'Este paciente ha pedido que se eliminen sus datos, así que su historial no se puede cambiar.',
};

export const episodeEnded: Reason = {
  status: 409,
  code: 'episode_ended',
  en: 'This plan has ended, so nothing more can be added to it.',
  es: 'Este plan ha terminado y no se puede añadir nada más.',
};
