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

export const ownTasksTooLarge: Reason = {
  status: 409,
  code: 'own_tasks_too_large',
  en: 'With this, the patient’s own tasks would be too much for their phone to keep. Shorten the instructions, give fewer times, or stop another task.',
  es: 'Con esto, las tareas propias del paciente serían demasiado para guardarlas en su teléfono. Acorte las instrucciones, indique menos horas o suspenda otra tarea.',
};
