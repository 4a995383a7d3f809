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

export const tooManyEntries: Reason = {
  status: 409,
  code: 'too_many_entries',
  en: 'This was not saved, because the plan already has too many entries like it. If you feel unwell, call your care team.',
  es: 'No se guardó porque el plan ya tiene demasiados registros como este. Si se siente mal, llame a su equipo de atención.',
};
