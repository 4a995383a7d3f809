import type { TermsWording } from '@mendalong/shared/contracts/consent';
import type { Translated } from '@mendalong/shared/text/language';

/** A model-written first version, for a new provider to review and replace. */
export const sampleTerms: Translated<TermsWording> = {
  en: {
    terms: [
      'This app supports the care that your provider gives. It does not replace their advice, and nothing in it is a diagnosis.',
      'The care team reads entries during its monitoring hours only. In an emergency, do not wait for an answer in the app: call the emergency number.',
      'Your account is yours alone. Keep your password to yourself.',
    ].join('\n\n'),
    dataUseNotice: [
      'The provider stores your contact details and what is entered in the app: tasks, answers, readings and messages. It uses them to give and follow up care.',
      'The care team can see a patient’s record. Family and carers can see it only if the patient invites them, and the patient can remove them at any time.',
      'You can ask for your data to be deleted from your account page.',
    ].join('\n\n'),
  },
  es: {
    terms: [
      'Esta aplicación apoya la atención que ofrece su centro. No sustituye sus indicaciones y nada de lo que muestra es un diagnóstico.',
      'El equipo de atención lee los registros solo en su horario de seguimiento. En una emergencia, no espere una respuesta en la aplicación: llame al número de emergencias.',
      'Su cuenta es solo suya. No comparta su contraseña.',
    ].join('\n\n'),
    dataUseNotice: [
      'El centro guarda sus datos de contacto y lo que se anota en la aplicación: tareas, respuestas, mediciones y mensajes. Los usa para prestar y seguir la atención.',
      'El equipo de atención puede ver el historial del paciente. Familiares y cuidadores solo pueden verlo si el paciente los invita, y este puede retirarlos en cualquier momento.',
      'Puede pedir que se eliminen sus datos desde la página de su cuenta.',
    ].join('\n\n'),
  },
};
