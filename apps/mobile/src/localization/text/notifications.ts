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
    tellMeCaption: 'While Mendalong is running. Everything also waits for you in Updates.',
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
    tellMeCaption: 'Mientras Mendalong esté abierta. Además, todo le espera en Mensajes.',
  },
});
