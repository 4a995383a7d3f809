import type { Reason } from '#errors/refusal';

export const draftChanged: Reason = {
  status: 409,
  code: 'draft_changed',
  en: 'This pathway has changed since you opened it, so nothing was overwritten. Another administrator may be editing it. Check their change, or try again to put yours on top.',
  es: 'Este programa ha cambiado desde que lo abrió, así que no se ha sobrescrito nada. Puede que otro administrador lo esté editando. Revise ese cambio, o reintente para aplicar el suyo encima.',
};

export const draftHasProblems: Reason = {
  status: 409,
  code: 'draft_has_problems',
  en: 'This draft has problems. Put them right, and then publish.',
  es: 'Este borrador tiene problemas. Corríjalos y después publique.',
};

export const nothingToPublish: Reason = {
  status: 409,
  code: 'nothing_to_publish',
  en: 'There are no changes to publish.',
  es: 'No hay cambios que publicar.',
};

export const reviewNeeded: Reason = {
  status: 409,
  code: 'review_needed',
  en: 'This is a model-written sample. Confirm that a clinician has reviewed it.',
  es: 'Es un ejemplo escrito por un modelo. Confirme que lo ha revisado un profesional clínico.',
};

export const nameTakenSinceRetiring: Reason = {
  status: 409,
  code: 'pathway_name_taken',
  en: 'Another published pathway now has this name. Rename one of the two and publish it, then try again.',
  es: 'Otro programa publicado tiene ahora este nombre. Cambie el nombre de uno de los dos, publíquelo y vuelva a intentarlo.',
};

export const draftNeedsNewerApp: Reason = {
  status: 409,
  code: 'draft_needs_newer_app',
  en: 'This pathway uses settings that this version of the app would erase, so nothing was saved. Update the app to edit it.',
  es: 'Este programa usa ajustes que esta versión de la aplicación borraría, así que no se ha guardado nada. Actualice la aplicación para editarlo.',
};
