import type { Reason } from '#errors/refusal';

export const smsNotOffered: Reason = {
  status: 400,
  code: 'sms_not_offered',
  en: 'Text messages are not set up here. Use e-mail instead.',
  es: 'Los mensajes de texto no están configurados. Use el correo electrónico.',
};
