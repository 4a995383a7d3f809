import type { InvitePurpose } from '@mendalong/shared/contracts/invites';
import type { Translated } from '@mendalong/shared/text/language';
import type { Reason } from '#errors/refusal';

export type InviteEnding = 'expired' | 'voided' | 'replaced' | 'cancelled';

const ENDINGS: Record<InviteEnding, Translated> = {
  expired: {
    en: 'This one ran out after 7 days.',
    es: 'Esta caducó a los 7 días.',
  },
  voided: {
    en: 'This one stopped working after three wrong dates of birth.',
    es: 'Esta dejó de funcionar tras tres fechas de nacimiento incorrectas.',
  },
  replaced: {
    en: 'This one was replaced, so first look for a newer message.',
    es: 'Esta se sustituyó por otra, así que busque primero un mensaje más reciente.',
  },
  cancelled: {
    en: 'This one was cancelled.',
    es: 'Esta se canceló.',
  },
};

const SENDERS: Record<InvitePurpose, Translated> = {
  patient: {
    en: 'Anyone on the team can send another.',
    es: 'Cualquier miembro del equipo puede enviarle otra.',
  },
  carer: {
    en: 'It was for a care circle, so only the patient who invited you can send another.',
    es: 'Era para un círculo de cuidado: solo el paciente que le invitó puede enviarle otra.',
  },
  staff: {
    en: 'An administrator of your clinic can send another.',
    es: 'Un administrador de su centro puede enviarle otra.',
  },
};

/** The code alone gets this answer, so it names no person and no provider. */
export function inviteEnded(ending: InviteEnding, purpose: InvitePurpose): Reason {
  const [why, who] = [ENDINGS[ending], SENDERS[purpose]];
  return {
    status: 401,
    code: 'invite_ended',
    en: 'Ask your care team for a new invite.',
    es: 'Pida una nueva invitación a su equipo de atención.',
    detail: { en: `${why.en} ${who.en}`, es: `${why.es} ${who.es}` },
  };
}
