import { translated } from '../translated';

export const reminders = translated({
  en: {
    title: 'Reminders',
    asCarer: 'Remind me as a carer',
    asCarerCaption: 'For the people whose tasks you may tick.',
    timed: 'Remind me at set times',
    timedCaption: 'When a dose or task is due, and the evening before an appointment.',
    remindMe: 'Remind me each day',
    remindMeCaption: 'Only when something with no set time is still to do.',
    time: 'Time',
    timeHint: 'By this phone’s clock, wherever you are.',
    mayBeLate:
      'Reminders may come late on this phone. To get them on time, allow “Alarms & reminders” for Mendalong.',
    allowExact: 'Allow in Settings',
    acceptLateness: 'Not now',
    channel: { reminders: 'Daily and other reminders', timed: 'Reminders at set times' },
    notification: {
      due: { title: 'It is time', body: 'Open Mendalong to see what is due now.' },
      again: {
        title: 'Second reminder',
        body: 'Something is not ticked on this phone yet. Open Mendalong to check.',
      },
      daily: { title: 'Daily reminder', body: 'Open Mendalong to see what is left for today.' },
      appointment: {
        title: 'Appointment tomorrow',
        body: 'Open Mendalong to see the time and the place.',
      },
      openApp: {
        title: 'Please open Mendalong',
        body: 'Something may be due. Open the app, with a connection if you can, to keep your reminders coming.',
      },
    },
  },
  es: {
    title: 'Recordatorios',
    asCarer: 'Avisarme como cuidador',
    asCarerCaption: 'Para las personas cuyas tareas puede marcar.',
    timed: 'Avisarme a las horas fijadas',
    timedCaption: 'Cuando toque una dosis o una tarea, y la tarde antes de una cita.',
    remindMe: 'Avisarme cada día',
    remindMeCaption: 'Solo cuando quede por hacer algo sin hora fija.',
    time: 'Hora',
    timeHint: 'Según el reloj de este teléfono, esté donde esté.',
    mayBeLate:
      'En este teléfono, los recordatorios pueden llegar tarde. Para recibirlos a tiempo, permita «Alarmas y recordatorios» para Mendalong.',
    allowExact: 'Permitir en Ajustes',
    acceptLateness: 'Ahora no',
    channel: { reminders: 'Recordatorio diario y otros', timed: 'Recordatorios con hora' },
    notification: {
      due: { title: 'Es la hora', body: 'Abra Mendalong para ver qué toca ahora.' },
      again: {
        title: 'Segundo recordatorio',
        body: 'Aún hay algo sin marcar en este teléfono. Abra Mendalong para comprobarlo.',
      },
      daily: {
        title: 'Recordatorio diario',
        body: 'Abra Mendalong para ver lo que queda para hoy.',
      },
      appointment: {
        title: 'Mañana hay una cita',
        body: 'Abra Mendalong para ver la hora y el lugar.',
      },
      openApp: {
        title: 'Abra Mendalong',
        body: 'Puede que toque algo. Abra la aplicación, con conexión si puede, para seguir recibiendo recordatorios.',
      },
    },
  },
});
