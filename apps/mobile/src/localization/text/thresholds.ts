import { translated } from '../translated';

export const thresholds = translated({
  en: {
    title: 'Alert thresholds',
    intro: 'Choose a rule to give this patient a threshold of their own. It applies from then on.',
    own: 'Set for this patient. The pathway has {{amount}}',
    sheetTitle: 'Threshold for this patient',
    label: 'Threshold',
    labelWithUnit: 'Threshold ({{unit}})',
    days: 'days',
    pathwayHas: 'The pathway has {{amount}}.',
    save: 'Save threshold',
    reset: 'Use the pathway’s threshold',
    saved: 'Threshold saved',
    emptyTitle: 'No rules',
    emptyBody: 'This patient’s pathway has no alert rules. An administrator can add some.',
  },
  es: {
    title: 'Umbrales de alerta',
    intro:
      'Elija una regla para dar a este paciente un umbral propio. Se aplica desde ese momento.',
    own: 'Propio de este paciente. El del programa es {{amount}}',
    sheetTitle: 'Umbral para este paciente',
    label: 'Umbral',
    labelWithUnit: 'Umbral ({{unit}})',
    days: 'días',
    pathwayHas: 'El umbral del programa es {{amount}}.',
    save: 'Guardar umbral',
    reset: 'Usar el umbral del programa',
    saved: 'Umbral guardado',
    emptyTitle: 'No hay reglas',
    emptyBody:
      'El programa de este paciente no tiene reglas de alerta. Un administrador puede añadirlas.',
  },
});
