import type { Reason } from './refusal';

/** Also the answer for another provider's or another patient's record. */
export const notFound: Reason = {
  status: 404,
  code: 'not_found',
  en: 'We could not find that.',
  es: 'No lo hemos encontrado.',
};

export const malformedRequest: Reason = {
  status: 400,
  code: 'malformed_request',
  en: 'The request could not be read. It must be well-formed JSON.',
  es: 'No se pudo leer la solicitud. Debe ser JSON bien formado.',
};

export const requestTooLarge: Reason = {
  status: 413,
  code: 'request_too_large',
  en: 'That is too large to send.',
  es: 'Es demasiado grande para enviarlo.',
};

export const filePartRefused: Reason = {
  status: 416,
  code: 'file_part_refused',
  en: 'That part or version of the file does not exist.',
  es: 'Esa parte o versión del archivo no existe.',
};

export const tlsNeeded: Reason = {
  status: 403,
  code: 'tls_needed',
  en: 'This server answers only over HTTPS.',
  es: 'Este servidor solo responde por HTTPS.',
};

export const unavailable: Reason = {
  status: 503,
  code: 'unavailable',
  en: 'The service is not available right now. Please try again in a few minutes.',
  es: 'El servicio no está disponible ahora. Inténtelo de nuevo en unos minutos.',
};

export const serverFault: Reason = {
  status: 500,
  code: 'server_fault',
  en: 'Something went wrong on our side. Please try again.',
  es: 'Algo ha fallado por nuestra parte. Inténtelo de nuevo.',
};
