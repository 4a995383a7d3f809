import type { Reason } from '#errors/refusal';

export const circleFull: Reason = {
  status: 409,
  code: 'circle_full',
  en: 'Care circle is full.',
  es: 'El círculo de cuidado está completo.',
};

export const circleClosed: Reason = {
  status: 409,
  code: 'circle_closed',
  en: 'This plan has ended, so nobody else can be invited.',
  es: 'Este plan ha terminado y no se puede invitar a nadie más.',
};

export const alreadyInvited: Reason = {
  status: 409,
  code: 'already_invited',
  en: 'You have already invited someone at that address or number.',
  es: 'Ya ha invitado a alguien con ese correo o teléfono.',
};

export const ownAddress: Reason = {
  status: 409,
  code: 'own_address',
  en: 'You sign in with that address or number. The person you invite needs one of their own.',
  es: 'Usted inicia sesión con ese correo o teléfono. La persona invitada necesita uno propio.',
};

export const alreadyInSpace: Reason = {
  status: 409,
  code: 'already_in_space',
  en: 'You already have access to this space, so this invite is not needed for your account.',
  es: 'Ya tiene acceso a este espacio, así que su cuenta no necesita esta invitación.',
};

export const alreadyJoined: Reason = {
  status: 409,
  code: 'already_joined',
  en: 'This person has already joined.',
  es: 'Esta persona ya se ha unido.',
};
