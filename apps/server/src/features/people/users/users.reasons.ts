import type { Reason } from '#errors/refusal';

export const emailTaken: Reason = {
  status: 409,
  code: 'email_taken',
  en: 'That e-mail address already belongs to someone else’s account.',
  es: 'Ese correo ya pertenece a la cuenta de otra persona.',
};

export const phoneTaken: Reason = {
  status: 409,
  code: 'phone_taken',
  en: 'That phone number already belongs to someone else’s account.',
  es: 'Ese teléfono ya pertenece a la cuenta de otra persona.',
};

export const passwordCommon: Reason = {
  status: 400,
  code: 'password_common',
  en: 'That password is too easy to guess. Try three or four unrelated words.',
  es: 'Esa contraseña es muy fácil de adivinar. Pruebe con tres o cuatro palabras sin relación.',
};
