export const commonProblems = {
  invalid: { en: 'This is missing or not valid.', es: 'Falta este dato o no es válido.' },
  required: { en: 'Please fill this in.', es: 'Complete este campo.' },
  choiceRequired: { en: 'Please choose one.', es: 'Elija una opción.' },
  lineTooLong: { en: 'Use at most 200 characters.', es: 'Use 200 caracteres como máximo.' },
  noteTooLong: { en: 'Use at most 2,000 characters.', es: 'Use 2000 caracteres como máximo.' },
  batchTooLarge: {
    en: 'Send at most 100 entries at a time.',
    es: 'Envíe 100 registros como máximo cada vez.',
  },
  unreadableText: {
    en: 'This has a character that cannot be saved. Please type it again.',
    es: 'Hay un carácter que no se puede guardar. Escríbalo de nuevo.',
  },
  dateRequired: { en: 'Please choose a date.', es: 'Elija una fecha.' },
  dateImplausible: { en: 'Please check the year.', es: 'Revise el año.' },
  emailOrPhoneNeeded: {
    en: 'Enter an e-mail address or a phone number.',
    es: 'Escriba un correo electrónico o un número de teléfono.',
  },
  recordNumberTaken: {
    en: 'A patient already has this record number. Search for it in the patient list.',
    es: 'Ya hay un paciente con este número de historia. Búsquelo en la lista de pacientes.',
  },
  notANumber: { en: 'Enter a number, such as 37.5.', es: 'Escriba un número, como 37,5.' },
  ambiguousNumber: {
    en: 'That separator could mean thousands or decimals. Leave it out, or use up to two decimals.',
    es: 'Ese separador puede indicar miles o decimales. Quítelo o use hasta dos decimales.',
  },
  answerRequired: {
    en: 'Please answer this question to go on.',
    es: 'Responda para continuar.',
  },
  answerOutOfRange: {
    en: 'That number is outside the range for this question.',
    es: 'Ese número está fuera del intervalo de esta pregunta.',
  },
  answerDoesNotFit: {
    en: 'That answer does not fit the question.',
    es: 'Esa respuesta no corresponde a la pregunta.',
  },
};
