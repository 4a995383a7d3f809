import type { Reason } from '#errors/refusal';

export const planChangedMeanwhile: Reason = {
  status: 409,
  code: 'plan_changed_meanwhile',
  en: 'Someone has just changed this patient’s plan. Read it again before you save.',
  es: 'Alguien acaba de cambiar el plan de este paciente. Vuelva a leerlo antes de guardar.',
};

export const tooManyChanges: Reason = {
  status: 409,
  code: 'too_many_changes',
  en: 'One episode holds up to 500 changes of plan. Enrol the patient again to make more.',
  es: 'Un episodio admite hasta 500 cambios de plan. Inscriba de nuevo al paciente para hacer más.',
};
