import type { Reason } from '#errors/refusal';

export const codeUnknown: Reason = {
  status: 401,
  code: 'invite_unknown',
  en: 'We do not recognise that code. Check it and try again.',
  es: 'No reconocemos ese código. Revíselo e inténtelo de nuevo.',
};

/** It blames the network and not the user, who may share a hospital's Wi-Fi with whoever guessed. */
export const networkPastLimit: Reason = {
  status: 429,
  code: 'too_many_requests',
  en: 'Too many wrong codes have been tried on this network. Switch between Wi-Fi and mobile data, or try again in 15 minutes.',
  es: 'Se han probado demasiados códigos incorrectos en esta red. Cambie entre wifi y datos móviles, o inténtelo de nuevo en 15 minutos.',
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
  en: 'You already have an account. Sign in to accept this invite.',
  es: 'Ya tiene una cuenta. Inicie sesión para aceptar esta invitación.',
};

export const ownInviteWaiting: Reason = {
  status: 409,
  code: 'own_invite_waiting',
  en: 'The care team has also sent an invite to this address. Use that one first, then open this one again.',
  es: 'El equipo de atención también envió una invitación a esta dirección. Use primero esa y después abra esta de nuevo.',
};

export const addressCannotJoin: Reason = {
  status: 409,
  code: 'address_cannot_join',
  en: 'This address cannot be used for a care circle. Ask for an invite to another e-mail address or phone number.',
  es: 'Esta dirección no sirve para un círculo de cuidado. Pida una invitación a otro correo o teléfono.',
};

export const inviteForSomeoneElse: Reason = {
  status: 403,
  code: 'invite_for_someone_else',
  en: 'This invite is not for the account that is signed in. Sign out to use it.',
  es: 'Esta invitación no es para la cuenta que ha iniciado sesión. Cierre la sesión para usarla.',
};
