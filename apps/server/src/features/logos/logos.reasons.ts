import type { Reason } from '../../errors/refusal';

export const notAPicture: Reason = {
  status: 415,
  code: 'not_a_picture',
  en: 'That file is not a PNG or JPEG picture.',
  es: 'Ese archivo no es una imagen PNG o JPEG.',
};

export const damagedPicture: Reason = {
  status: 415,
  code: 'damaged_picture',
  en: 'That picture cannot be read, and may be damaged. Save it again, or choose another.',
  es: 'Esa imagen no se puede leer, y quizá esté dañada. Guárdela de nuevo, o elija otra.',
};

export function tooManyPixels(side: number): Reason {
  return {
    status: 413,
    code: 'too_many_pixels',
    en: `That picture is too large. The limit is ${side} by ${side} pixels.`,
    es: `Esa imagen es demasiado grande. El límite es de ${side} por ${side} píxeles.`,
  };
}
