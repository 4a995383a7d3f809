import type { Reason } from '#errors/refusal';

export const highAlertUnresolved: Reason = {
  status: 409,
  code: 'high_alert_unresolved',
  en: 'Resolve this patient’s high alerts before discharging them.',
  es: 'Resuelva las alertas altas de este paciente antes de darle el alta.',
};

export const alreadyDischarged: Reason = {
  status: 409,
  code: 'already_discharged',
  en: 'This patient has already been discharged.',
  es: 'Este paciente ya ha recibido el alta.',
};

export const notDischarged: Reason = {
  status: 409,
  code: 'not_discharged',
  en: 'This patient has not been discharged.',
  es: 'Este paciente no ha recibido el alta.',
};

export const highAlertBeforeDeath: Reason = {
  status: 409,
  code: 'high_alert_unresolved',
  en: 'Resolve this patient’s high alerts, in each of their episodes, before recording a death.',
  es: 'Resuelva las alertas altas de este paciente, en todos sus episodios, antes de registrar el fallecimiento.',
};
