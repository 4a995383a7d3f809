import { translated } from '../translated';

export const notifications = translated({
  en: {
    channel: { alerts: 'Patient alerts', updates: 'Updates from your care team' },
    offForStaff: 'Notifications are off, so this phone cannot show you a high alert.',
    offForMembers: 'Notifications are off, so this phone cannot show you reminders or new updates.',
    turnOn: 'Turn on in Settings',
    title: 'Notifications',
    summary: 'Reminders and updates',
    tellMe: 'Tell me when the care team writes',
    tellMeCaption:
      'Also by text or e-mail, at most once a day, if something stays unread or we have not heard from you. Urgent messages and changes of plan are always sent.',
  },
  es: {
    channel: { alerts: 'Alertas de pacientes', updates: 'Mensajes de su equipo' },
    offForStaff:
      'Las notificaciones están desactivadas: este teléfono no puede mostrarle una alerta alta.',
    offForMembers:
      'Las notificaciones están desactivadas: este teléfono no puede mostrarle recordatorios ni mensajes.',
    turnOn: 'Activar en Ajustes',
    title: 'Notificaciones',
    summary: 'Recordatorios y mensajes',
    tellMe: 'Avisarme cuando el equipo escriba',
    tellMeCaption:
      'También por SMS o correo, como mucho una vez al día, si algo sigue sin leer o no tenemos noticias suyas. Los mensajes urgentes y los cambios de plan se envían siempre.',
  },
});
