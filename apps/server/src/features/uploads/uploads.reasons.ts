import type { Reason } from '../../errors/refusal';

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
