import type { Reason } from '#errors/refusal';

export const alreadyEnrolled: Reason = {
  status: 409,
  code: 'already_enrolled',
  en: 'This patient is already on that pathway with that start date.',
  es: 'Este paciente ya está en ese programa con esa fecha de inicio.',
};

export const noInviteNeeded: Reason = {
  status: 409,
  code: 'no_invite_needed',
  en: 'This patient is no longer waiting for an invite.',
  es: 'Este paciente ya no está pendiente de una invitación.',
};

export const noAddress: Reason = {
  status: 409,
  code: 'no_address',
  en: 'This patient cannot be reached that way. Correct their details first.',
  es: 'No se puede contactar con este paciente por esa vía. Corrija antes sus datos.',
};

export function patientDied(name: string): Reason {
  return {
    status: 409,
    code: 'patient_died',
    en: `${name} is recorded as having died. If that is a mistake, change the discharge reason in their record.`,
    es: `Consta el fallecimiento de ${name}. Si es un error, cambie el motivo del alta en su historial.`,
  };
}
