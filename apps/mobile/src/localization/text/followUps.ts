import { translated } from '../translated';

export const followUps = translated({
  en: {
    urgent: 'Urgent',
    urgentHint:
      'Sends a text and an e-mail now, at any hour. Patients who have not read it in an hour are listed for a call.',
    readNow_one: 'Urgent message from the care team. Please read it now.',
    readNow_other: 'Urgent messages from the care team. Please read them now.',
    pleaseCall: 'The patient has not read an urgent update ({{when}}). Please call.',
    title: 'Texts and e-mails',
    noReceipt: 'They say only that a message is waiting. Mendalong cannot see whether they arrive.',
    outcome: {
      texted: 'Text sent to {{name}}',
      emailed: 'E-mail sent to {{name}}',
      textFailed: 'The text to {{name}} could not be sent',
      emailFailed: 'The e-mail to {{name}} could not be sent',
      failed: 'A text or e-mail to {{name}} could not be sent',
      unconfirmed: 'Sending to {{name}} began, and is not confirmed',
      told: 'Staff marked {{name}} as told',
    },
  },
  es: {
    urgent: 'Urgente',
    urgentHint:
      'Envía un SMS y un correo ahora, a cualquier hora. Si un paciente no lo lee en una hora, se pide que se le llame.',
    readNow_one: 'Mensaje urgente del equipo de atención. Léalo ahora.',
    readNow_other: 'Mensajes urgentes del equipo de atención. Léalos ahora.',
    pleaseCall: 'El paciente no ha leído un mensaje urgente ({{when}}). Llámele.',
    title: 'SMS y correos',
    noReceipt: 'Solo dicen que hay un mensaje por leer. Mendalong no puede saber si llegan.',
    outcome: {
      texted: 'SMS enviado a {{name}}',
      emailed: 'Correo enviado a {{name}}',
      textFailed: 'No se pudo enviar el SMS a {{name}}',
      emailFailed: 'No se pudo enviar el correo a {{name}}',
      failed: 'No se pudo enviar un SMS o correo a {{name}}',
      unconfirmed: 'El envío a {{name}} comenzó y no está confirmado',
      told: 'El equipo marcó que ya avisó a {{name}}',
    },
  },
});
