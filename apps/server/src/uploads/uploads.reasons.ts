import type { Reason } from '#errors/refusal';

export function fileTooLarge(limitMegabytes: number): Reason {
  return {
    status: 413,
    code: 'file_too_large',
    en: `That file is too large. The limit is ${limitMegabytes} MB.`,
    es: `Ese archivo es demasiado grande. El límite es de ${limitMegabytes} MB.`,
  };
}

export const uploadInterrupted: Reason = {
  status: 400,
  code: 'upload_interrupted',
  en: 'The upload stopped before the end of the file.',
  es: 'La subida se detuvo antes del final del archivo.',
};

export const notAVideo: Reason = {
  status: 415,
  code: 'not_a_video',
  en: 'That file is not an MP4 or MOV video.',
  es: 'Ese archivo no es un vídeo MP4 o MOV.',
};

export const notAPicture: Reason = {
  status: 415,
  code: 'not_a_picture',
  en: 'That file is not a PNG or JPEG picture.',
  es: 'Ese archivo no es una imagen PNG o JPEG.',
};

export const heicPicture: Reason = {
  ...notAPicture,
  en: 'That picture is in the HEIC format. Save it as a JPEG or PNG, and choose that.',
  es: 'Esa imagen está en formato HEIC. Guárdela como JPEG o PNG, y elija ese archivo.',
};

export const damagedPicture: Reason = {
  status: 415,
  code: 'damaged_picture',
  en: 'That picture cannot be read, and may be damaged. Save it again, or choose another.',
  es: 'Esa imagen no se puede leer, y quizá esté dañada. Guárdela de nuevo, o elija otra.',
};

export function tooManyPixels(limitMegapixels: number): Reason {
  return {
    status: 413,
    code: 'too_many_pixels',
    en: `That picture is too large. The limit is ${limitMegapixels} megapixels.`,
    es: `Esa imagen es demasiado grande. El límite es de ${limitMegapixels} megapíxeles.`,
  };
}
