import { translated } from '../translated';

export const reminders = translated({
  en: {
    title: 'Daily reminder',
    remindMe: 'Remind me each day',
    remindMeCaption: 'Only when there is still something to do.',
    time: 'Time',
    timeHint: 'By this phone’s clock, wherever you are.',
    notification: {
      title: 'Daily reminder',
      body: 'Open Mendalong to see what is left for today.',
    },
  },
  es: {
    title: 'Recordatorio diario',
    remindMe: 'Avisarme cada día',
    remindMeCaption: 'Solo cuando quede algo por hacer.',
    time: 'Hora',
    timeHint: 'Según el reloj de este teléfono, esté donde esté.',
    notification: {
      title: 'Recordatorio diario',
      body: 'Abra Mendalong para ver lo que queda para hoy.',
    },
  },
});
