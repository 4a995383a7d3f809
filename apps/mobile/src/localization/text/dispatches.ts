import { translated } from '../translated';

export const dispatches = translated({
  en: {
    title: 'Who was told',
    latestOf: 'The latest of {{total, number}} attempts',
    formerStaff: 'A former member of staff',
    reason: {
      assigned: '{{name}}, assigned',
      cover: '{{name}}, covering',
      on_call: '{{name}}, on call',
      stand_in: '{{name}}, standing in',
      escalation: '{{name}}, because nobody had acknowledged it',
      test: '{{name}}, as a test',
    },
    outcome: {
      push_sent: 'Sent to the app, not confirmed',
      push_shown: 'Shown on the phone',
      push_failed: 'Could not be sent to the app',
      sms: 'Text message sent',
      email: 'E-mail sent',
      fallback_failed: 'No text or e-mail could be sent',
    },
  },
  es: {
    title: 'A quién se avisó',
    latestOf: 'El último de {{total, number}} intentos',
    formerStaff: 'Un antiguo miembro del equipo',
    reason: {
      assigned: '{{name}}, responsable',
      cover: '{{name}}, en sustitución',
      on_call: '{{name}}, de guardia',
      stand_in: '{{name}}, a falta de sustituto',
      escalation: '{{name}}, porque nadie la había atendido',
      test: '{{name}}, como prueba',
    },
    outcome: {
      push_sent: 'Enviada a la aplicación, sin confirmar',
      push_shown: 'Mostrada en el teléfono',
      push_failed: 'No se pudo enviar a la aplicación',
      sms: 'SMS enviado',
      email: 'Correo enviado',
      fallback_failed: 'No se pudo enviar SMS ni correo',
    },
  },
});
