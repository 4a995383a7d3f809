export const providerProblems = {
  colorInvalid: {
    en: 'Enter a colour code, such as #0F766E.',
    es: 'Escriba un código de color, como #0F766E.',
  },
  countryUnknown: {
    en: 'Give a country’s two-letter code, such as US or GB.',
    es: 'Indique el código de dos letras de un país, como ES o MX.',
  },
  timeZoneUnknown: {
    en: 'Give a time zone that is named for a city, such as America/New_York.',
    es: 'Indique una zona horaria con nombre de ciudad, como Europe/Madrid.',
  },
  emergencyPhoneInvalid: {
    en: 'Enter one number, such as 911 or 112.',
    es: 'Escriba un solo número, como 911 o 112.',
  },
  hoursBackwards: {
    en: 'The closing time must be after the opening time. For a night, add hours on each side of midnight.',
    es: 'El cierre debe ser posterior a la apertura. Para una noche, añada un horario a cada lado de la medianoche.',
  },
  hoursOverlap: {
    en: 'These hours overlap others on the same day.',
    es: 'Este horario se solapa con otro del mismo día.',
  },
  hoursTooMany: {
    en: 'A week can have at most 21 opening times.',
    es: 'Una semana puede tener como máximo 21 aperturas.',
  },
  onCallInactive: {
    en: 'Choose an active member of staff to be on call.',
    es: 'Elija a un miembro activo del personal para la guardia.',
  },
  phoneHasExtension: {
    en: 'Enter a direct number. The app cannot dial an extension.',
    es: 'Escriba un número directo. La aplicación no puede marcar extensiones.',
  },
  termsTooLong: { en: 'Use at most 30,000 characters.', es: 'Use 30 000 caracteres como máximo.' },
  dateUnreadable: {
    en: 'Write the year, month and day, such as 1980-05-23.',
    es: 'Escriba el año, el mes y el día, como 1980-05-23.',
  },
};
