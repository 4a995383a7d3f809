import type { Reason } from '#errors/refusal';
import { LIMITS } from '#rateLimits/limits';

export const tooManyReplies: Reason = {
  status: 409,
  code: 'too_many_replies',
  en: 'This update cannot take more replies from you. Please call your care team.',
  es: 'Este mensaje no admite más respuestas suyas. Llame a su equipo de atención.',
};

export const tooManyMessages: Reason = {
  status: 409,
  code: 'too_many_messages',
  en: `You can start ${LIMITS.messagesByUser.uses} conversations a day. Reply in an earlier one, or call your care team.`,
  es: `Puede iniciar ${LIMITS.messagesByUser.uses} conversaciones al día. Responda en una anterior o llame a su equipo de atención.`,
};

export const tooManyPhotos: Reason = {
  status: 409,
  code: 'too_many_photos',
  en: `You can send ${LIMITS.photosByUser.uses} photos a day. Your words were sent, but this photo was not.`,
  es: `Puede enviar ${LIMITS.photosByUser.uses} fotos al día. Su texto se envió, pero esta foto no.`,
};
