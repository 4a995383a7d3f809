import type { Reason } from '#errors/refusal';

export const dayNotBegun: Reason = {
  status: 409,
  code: 'day_not_begun',
  en: 'This task is for a day that has not begun. Check the date on your phone.',
  es: 'Esta tarea es de un día que aún no ha empezado. Revise la fecha de su teléfono.',
};

export const taskNotInPlan: Reason = {
  status: 404,
  code: 'task_not_in_plan',
  en: 'This task is not part of the care plan for that day.',
  es: 'Esta tarea no forma parte del plan de atención de ese día.',
};
