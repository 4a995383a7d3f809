import type { Reason } from '../../errors/refusal';

export const codeUnknown: Reason = {
  status: 401,
  code: 'invite_unknown',
  en: 'We do not recognise that code. Check it and try again.',
  es: 'No reconocemos ese código. Revíselo e inténtelo de nuevo.',
};

export const inviteEnded: Reason = {
  status: 401,
  code: 'invite_ended',
  en: 'Ask your care team for a new invite.',
  es: 'Pida una nueva invitación a su equipo de atención.',
};

export const inviteUsed: Reason = {
  status: 401,
  code: 'invite_used',
  en: 'This invite has already been used. If that was you, sign in with your password.',
  es: 'Esta invitación ya se ha usado. Si fue usted, inicie sesión con su contraseña.',
};

export const wrongBirthDate: Reason = {
  status: 401,
  code: 'wrong_birth_date',
  en: 'That date of birth does not match our records. After three wrong dates the invite stops working.',
  es: 'Esa fecha de nacimiento no coincide con nuestros datos. Tras tres errores, la invitación deja de funcionar.',
};

export const accountExists: Reason = {
  status: 409,
  code: 'account_exists',
  en: 'You already have an account, and an invite cannot change its password.',
  es: 'Ya tiene una cuenta, y una invitación no puede cambiar su contraseña.',
};
