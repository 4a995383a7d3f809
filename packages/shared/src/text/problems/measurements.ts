import type { Translated } from '../language';

function withAdvice({ en, es }: Translated): Translated {
  return {
    en: `${en} Please measure again. If it is right, or you feel unwell, call your care team.`,
    es: `${es} Vuelva a medir. Si es correcto o se siente mal, llame a su equipo de atención.`,
  };
}

export const measurementProblems = {
  notAWholeNumber: {
    en: 'Enter a whole number, with no decimals.',
    es: 'Escriba un número entero, sin decimales.',
  },
  stepsOutOfRange: {
    en: 'Steps must be between 0 and 100,000 a day.',
    es: 'Los pasos deben estar entre 0 y 100 000 al día.',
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
  heartRateOutOfRange: withAdvice({
    en: 'That is outside 25 to 250 beats a minute.',
    es: 'Está fuera del intervalo de 25 a 250 latidos por minuto.',
  }),
  systolicOutOfRange: withAdvice({
    en: 'The top number is outside 60 to 260 mmHg.',
    es: 'El número superior está fuera del intervalo de 60 a 260 mmHg.',
  }),
  diastolicOutOfRange: withAdvice({
    en: 'The bottom number is outside 30 to 160 mmHg.',
    es: 'El número inferior está fuera del intervalo de 30 a 160 mmHg.',
  }),
  weightOutOfRange: withAdvice({
    en: 'That is outside 2 to 400 kg (4.5 to 881 lb).',
    es: 'Está fuera del intervalo de 2 a 400 kg (de 4,5 a 881 lb).',
  }),
  glucoseOutOfRange: withAdvice({
    en: 'That is outside 10 to 900 mg/dL (0.6 to 49.9 mmol/L).',
    es: 'Está fuera del intervalo de 10 a 900 mg/dL (de 0,6 a 49,9 mmol/L).',
  }),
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
