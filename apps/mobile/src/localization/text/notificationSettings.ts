import { translated } from '../translated';

export const notificationSettings = translated({
  en: {
    title: 'Notifications',
    summary: 'Daily reminder and updates',
    tellMe: 'Tell me when the care team writes',
    tellMeCaption: 'While Mendalong is running. Everything also waits for you in Updates.',
  },
  es: {
    title: 'Notificaciones',
    summary: 'Recordatorio diario y mensajes',
    tellMe: 'Avisarme cuando el equipo escriba',
    tellMeCaption: 'Mientras Mendalong esté abierta. Además, todo le espera en Mensajes.',
  },
});
