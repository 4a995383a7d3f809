export const appointmentProblems = {
  timeInPast: {
    en: 'That time has passed at the clinic. Choose a later one.',
    es: 'Esa hora ya ha pasado en la clínica. Elija una posterior.',
  },
  appointmentCancelled: {
    en: 'This appointment has been cancelled, so it cannot be changed.',
    es: 'Esta cita está cancelada, así que no se puede cambiar.',
  },
  appointmentPassed: {
    en: 'The time of this appointment has passed, so it cannot be changed.',
    es: 'La hora de esta cita ya ha pasado, así que no se puede cambiar.',
  },
};
