export const measurementProblems = {
  notAWholeNumber: {
    en: 'Enter a whole number, with no decimals.',
    es: 'Escriba un número entero, sin decimales.',
  },
  timeRequired: { en: 'Please choose a time.', es: 'Elija una hora.' },
  wakeNotAfterBedtime: {
    en: 'Wake time must be after bedtime. Check both dates and times.',
    es: 'La hora de despertar debe ser posterior a la de acostarse. Revise las fechas y las horas.',
  },
  sleepTooLong: {
    en: 'Sleep can be at most 16 hours. Check both dates and times.',
    es: 'El sueño puede durar 16 horas como máximo. Revise las fechas y las horas.',
  },
  shorterThanTimeAwake: {
    en: 'That is less than the time spent awake that night. Check the times, or delete this entry and log a new one.',
    es: 'Es menos que el tiempo sin dormir de esa noche. Revise las horas, o elimine este registro y anote otro.',
  },
  systolicNotAbove: {
    en: 'The top number must be higher than the bottom number.',
    es: 'El número superior debe ser mayor que el inferior.',
  },
  dateDoesNotFitTime: {
    en: 'The date is not the day on which this was measured.',
    es: 'La fecha no es el día en que se hizo la medición.',
  },
  measuredInFuture: {
    en: 'That is in the future. Check the date and time.',
    es: 'Ese momento aún no ha llegado. Revise la fecha y la hora.',
  },
};
