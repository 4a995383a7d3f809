export const taskProblems = {
  tooManyTimes: {
    en: 'A task can have up to 16 times.',
    es: 'Una tarea admite hasta 16 horas.',
  },
  timeRepeated: {
    en: 'The same time is listed twice.',
    es: 'La misma hora aparece dos veces.',
  },
  repeatsOutOfRange: {
    en: 'Enter a whole number, from 2 to 16.',
    es: 'Escriba un número entero, de 2 a 16.',
  },
  repeatsPassMidnight: {
    en: 'That goes past midnight. Repeat it fewer times, and add the later ones by hand.',
    es: 'Eso pasa de la medianoche. Repítala menos veces y añada las siguientes a mano.',
  },
  offsetOutOfRange: {
    en: 'Enter up to two weeks before or after the procedure, in whole minutes.',
    es: 'Escriba hasta dos semanas antes o después del procedimiento, en minutos enteros.',
  },
  offsetRequired: {
    en: 'Enter the hours or the minutes.',
    es: 'Escriba las horas o los minutos.',
  },
  offsetRepeated: {
    en: 'The same time before or after the procedure is listed twice.',
    es: 'El mismo momento antes o después del procedimiento aparece dos veces.',
  },
  dayTooCrowded: {
    en: 'A day can hold up to 100 tasks, counting each time of day. The first day with more is:',
    es: 'Un día admite hasta 100 tareas, contando cada hora. El primer día con más es:',
  },
  gapOutOfRange: {
    en: 'Enter a gap of between one minute and one week.',
    es: 'Escriba un intervalo de entre un minuto y una semana.',
  },
  usesOutOfRange: {
    en: 'Enter a whole number, from 1 to 48.',
    es: 'Escriba un número entero, de 1 a 48.',
  },
  cycleOutOfRange: {
    en: 'Enter a whole number of days, up to 365.',
    es: 'Escriba un número entero de días, hasta 365.',
  },
  cycleWithoutDays: {
    en: 'The cycle has no days on which the task falls.',
    es: 'El ciclo no tiene días en los que toque la tarea.',
  },
  noDaysChosen: {
    en: 'Choose at least one day of the week.',
    es: 'Elija al menos un día de la semana.',
  },
  timesWhenAsNeeded: {
    en: 'A task that is done as needed has no times.',
    es: 'Una tarea que se hace según se necesite no tiene horas.',
  },
  readingNotNamed: {
    en: 'Choose which reading the task asks for.',
    es: 'Elija qué medición pide la tarea.',
  },
  dateInPast: {
    en: 'Choose today or a later date.',
    es: 'Elija hoy o una fecha posterior.',
  },
  nothingChanged: {
    en: 'Change the instructions or the times.',
    es: 'Cambie las instrucciones o las horas.',
  },
  countsFromProcedure: {
    en: 'This task counts from the procedure’s time. Change that time instead.',
    es: 'Esta tarea se cuenta desde la hora del procedimiento. Cambie esa hora.',
  },
  notInPlan: {
    en: 'That is not part of this patient’s plan.',
    es: 'Eso no forma parte del plan de este paciente.',
  },
};
