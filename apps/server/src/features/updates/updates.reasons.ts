import type { Reason } from '#errors/refusal';

export const tooManyReplies: Reason = {
  status: 409,
  code: 'too_many_replies',
  en: 'This update cannot take more replies from you. Please call your care team.',
  es: 'Este mensaje no admite más respuestas suyas. Llame a su equipo de atención.',
};
