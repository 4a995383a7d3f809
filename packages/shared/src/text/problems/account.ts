export const accountProblems = {
  assigneeNotActive: {
    en: 'That colleague is no longer on the staff list. Choose someone else.',
    es: 'Ese colega ya no está en la lista del personal. Elija a otra persona.',
  },
  emailInvalid: {
    en: 'Enter an e-mail address, such as name@example.com.',
    es: 'Escriba un correo electrónico, como nombre@example.com.',
  },
  phoneInvalid: {
    en: 'Enter a full phone number, with its area code.',
    es: 'Escriba un número de teléfono completo, con su prefijo.',
  },
  emailNeededForInvite: {
    en: 'Enter the e-mail address to send the invite to.',
    es: 'Escriba el correo al que enviar la invitación.',
  },
  phoneNeededForInvite: {
    en: 'Enter the phone number to send the invite to.',
    es: 'Escriba el teléfono al que enviar la invitación.',
  },
  longCodeInvalid: {
    en: 'The code has 8 letters and numbers.',
    es: 'El código tiene 8 letras y números.',
  },
  smsCodeInvalid: { en: 'The code has 6 digits.', es: 'El código tiene 6 cifras.' },
  addressCodeWrong: {
    en: 'That code is wrong or no longer works. Check it, or ask for another.',
    es: 'Ese código no es correcto o ya no vale. Revíselo o pida otro.',
  },
  passwordWrong: {
    en: 'That is not your current password.',
    es: 'Esa no es su contraseña actual.',
  },
  passwordTooShort: { en: 'Use at least 10 characters.', es: 'Use al menos 10 caracteres.' },
  passwordTooLong: { en: 'Use at most 128 characters.', es: 'Use 128 caracteres como máximo.' },
};
