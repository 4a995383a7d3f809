import type { Reason } from '#errors/refusal';

export const noTaskPermission: Reason = {
  status: 403,
  code: 'no_task_permission',
  en: 'The patient has not given you permission to make entries for them.',
  es: 'El paciente no le ha dado permiso para anotar en su nombre.',
};

export const recordUnstorable: Reason = {
  status: 400,
  code: 'record_unstorable',
  en: 'This entry could not be stored. Please enter it again.',
  es: 'No se pudo guardar este registro. Anótelo de nuevo.',
};
