import type { Reason } from '../../errors/refusal';

export const notAPicture: Reason = {
  status: 415,
  code: 'not_a_picture',
  en: 'That file is not a PNG, JPEG or WebP picture.',
  es: 'Ese archivo no es una imagen PNG, JPEG o WebP.',
};
