import type { Reason } from '#errors/refusal';

export const contentNotReleased: Reason = {
  status: 404,
  code: 'content_not_released',
  en: 'This article or video is not in the library.',
  es: 'Este artículo o vídeo no está en la biblioteca.',
};

export const onlyPatientMayMark: Reason = {
  status: 403,
  code: 'patients_own_word',
  en: 'Only the patient can say whether they understand.',
  es: 'Solo el paciente puede decir si lo entiende.',
};

export const alreadyAnswered: Reason = {
  status: 409,
  code: 'already_answered',
  en: 'This question has already been answered.',
  es: 'Esta pregunta ya se ha respondido.',
};
