import { translated } from '../translated';

export const availability = translated({
  en: {
    title: 'Availability',
    caption: 'Cover and test alert',
    available: 'You are available',
    away: 'You are away',
    awayNotice: 'You are marked as away. {{where}}',
    toYou: 'High alerts for your patients come to you, day and night.',
    toCover: 'High alerts for your patients go to {{name}}.',
    toAdmins: 'High alerts for your patients go to the administrators.',
    coverIsAway: '{{name}} is away too, so high alerts for your patients go to the administrators.',
    coveringFor: 'You also get the high alerts of colleagues who are away: {{names}}.',
    coveringInHours:
      'In opening hours you also get the high alerts of colleagues who are away: {{names}}.',
    byHours:
      'In opening hours, high alerts for your patients go to {{inHours}}. Out of hours they go to {{outOfHours}}.',
    dayAndNight: 'High alerts for your patients go to {{who}}, day and night.',
    you: 'you',
    theAdmins: 'the administrators',
    openNow: 'The clinic is open now.',
    closedNow: 'It is out of hours now.',
    onCallNow:
      'You are on call now. Every patient’s high alerts come to you, and they are all under Mine.',
    onCallLater: 'You are on call out of hours. Every patient’s high alerts come to you then.',
    coverIsOnCall:
      'You are the colleague on call, so out of hours they get every patient’s high alerts.',
    goAway: 'I am going away',
    changeCover: 'Change who covers',
    comeBack: 'I am back',
    welcomeBack: 'Your alerts come to you again',
    coverTitle: 'Who covers for you?',
    coverBody: 'They get your new high alerts from now until you say that you are back.',
    admins: 'The administrators',
    handOver: 'Hand over my alerts',
    reachTitle: 'How alerts reach you',
    reachInApp: 'While Mendalong is open, a high alert appears on this phone at once.',
    reachByBoth:
      'When it is closed, a text message goes to {{phone}} and an e-mail to {{email}} after 45 seconds.',
    reachBySms: 'When it is closed, a text message goes to {{phone}} after 45 seconds.',
    reachByEmail: 'When it is closed, an e-mail goes to {{email}} after 45 seconds.',
    noFallback:
      'Nothing can reach you while Mendalong is closed. Add an e-mail address to your profile.',
    reachShared: 'Alerts that are waiting share one message, at most every 2 minutes.',
    reachAgain:
      'Until someone acknowledges an alert, you and the administrators are told every 15 minutes.',
    sendTest: 'Send me a test alert',
    lastTest: 'Your last test',
    sending: 'Sending…',
  },
  es: {
    title: 'Disponibilidad',
    caption: 'Sustitución y alerta de prueba',
    available: 'Está disponible',
    away: 'Está ausente',
    awayNotice: 'Figura como ausente. {{where}}',
    toYou: 'Las alertas altas de sus pacientes le llegan a usted, de día y de noche.',
    toCover: 'Las alertas altas de sus pacientes van a {{name}}.',
    toAdmins: 'Las alertas altas de sus pacientes van a los administradores.',
    coverIsAway:
      '{{name}} también está ausente, así que las alertas altas de sus pacientes van a los administradores.',
    coveringFor: 'También recibe las alertas altas de colegas ausentes: {{names}}.',
    coveringInHours:
      'En horario de atención también recibe las alertas altas de colegas ausentes: {{names}}.',
    byHours:
      'En horario de atención, las alertas altas de sus pacientes van a {{inHours}}. Fuera de horario van a {{outOfHours}}.',
    dayAndNight: 'Las alertas altas de sus pacientes van a {{who}}, de día y de noche.',
    you: 'usted',
    theAdmins: 'los administradores',
    openNow: 'Ahora el centro está abierto.',
    closedNow: 'Ahora el centro está cerrado.',
    onCallNow:
      'Ahora está de guardia. Le llegan las alertas altas de todos los pacientes, y los encuentra en Míos.',
    onCallLater:
      'Está de guardia fuera de horario. Entonces le llegan las alertas altas de todos los pacientes.',
    coverIsOnCall:
      'Usted es la persona de guardia, así que fuera de horario su sustituto recibirá las alertas altas de todos los pacientes.',
    goAway: 'Me voy a ausentar',
    changeCover: 'Cambiar quién me sustituye',
    comeBack: 'Ya he vuelto',
    welcomeBack: 'Vuelve a recibir sus alertas',
    coverTitle: '¿Quién le sustituye?',
    coverBody:
      'Esa persona recibirá sus nuevas alertas altas desde ahora hasta que usted diga que ha vuelto.',
    admins: 'Cada administrador',
    handOver: 'Traspasar mis alertas',
    reachTitle: 'Cómo le llegan las alertas',
    reachInApp: 'Con Mendalong abierta, una alerta alta aparece al instante en este teléfono.',
    reachByBoth:
      'Si está cerrada, se envían un SMS al {{phone}} y un correo a {{email}} a los 45 segundos.',
    reachBySms: 'Si está cerrada, se envía un SMS al {{phone}} a los 45 segundos.',
    reachByEmail: 'Si está cerrada, se envía un correo a {{email}} a los 45 segundos.',
    noFallback: 'Con Mendalong cerrada no le llega nada. Añada un correo electrónico a su perfil.',
    reachShared: 'Las alertas en espera comparten un mensaje, como mucho cada 2 minutos.',
    reachAgain:
      'Hasta que alguien atienda una alerta, se les avisa a usted y a los administradores cada 15 minutos.',
    sendTest: 'Probar una alerta',
    lastTest: 'Su última prueba',
    sending: 'Enviando…',
  },
});
