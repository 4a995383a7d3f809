import { translated } from '../translated';

export const rehearsal = translated({
  en: {
    preview: 'Preview a day',
    previewCaption: 'See Today as a patient would',
    day: 'Preview day',
    dayBefore: 'Day before',
    dayAfter: 'Day after',
    released: 'New in the Library',
    assumption:
      'For a patient whose day 1 is today, and who has done everything before this day. Nothing that you tick or answer here is saved.',
    noInstructions: 'This task has no instructions.',
    tryAssessment: 'Try it out',
    tryAssessmentCaption: 'Answer as a patient, and see the score and alerts',
    tryOtherAnswers: 'Try other answers',
    score: 'Score: {{score}}',
    noScore: 'No score',
    wouldRaise_zero: 'These answers would raise no alert.',
    wouldRaise_one: 'These answers would raise 1 alert.',
    wouldRaise_other: 'These answers would raise {{count}} alerts.',
    advice: 'The patient is told: “{{advice}}”',
    alerts_zero: 'It would have raised no alerts in the last {{days}} days',
    alerts_one: 'It would have raised 1 alert in the last {{days}} days',
    alerts_other: 'It would have raised {{count, number}} alerts in the last {{days}} days',
    among_one: 'For the 1 patient on this pathway, with each alert resolved on its day.',
    among_other:
      'For {{alertedPatients, number}} of {{count, number}} patients, with each alert resolved on its day.',
    amongSample:
      'For {{alertedPatients, number}} patients in a sample of {{count, number}} out of {{patients, number}}, with each alert resolved on its day.',
    untried: 'Nothing to try it on yet',
    untriedCaption: 'No patient has followed this pathway in the last {{days}} days.',
  },
  es: {
    preview: 'Vista previa de un día',
    previewCaption: 'Vea Hoy como lo vería un paciente',
    day: 'Día de la vista previa',
    dayBefore: 'Anterior',
    dayAfter: 'Siguiente',
    released: 'Nuevo en la biblioteca',
    assumption:
      'Para un paciente cuyo día 1 es hoy y que ha hecho todo lo anterior a este día. No se guarda nada de lo que marque o responda aquí.',
    noInstructions: 'Esta tarea no tiene instrucciones.',
    tryAssessment: 'Probarlo',
    tryAssessmentCaption: 'Responda como un paciente y vea la puntuación y las alertas',
    tryOtherAnswers: 'Probar otras respuestas',
    score: 'Puntuación: {{score}}',
    noScore: 'Sin puntuación',
    wouldRaise_zero: 'Estas respuestas no darían ninguna alerta.',
    wouldRaise_one: 'Estas respuestas darían 1 alerta.',
    wouldRaise_other: 'Estas respuestas darían {{count}} alertas.',
    advice: 'Al paciente se le dice: «{{advice}}»',
    alerts_zero: 'No habría dado alertas en los últimos {{days}} días',
    alerts_one: 'Habría dado 1 alerta en los últimos {{days}} días',
    alerts_other: 'Habría dado {{count, number}} alertas en los últimos {{days}} días',
    among_one: 'Para el único paciente del programa, si cada alerta se resuelve en su día.',
    among_other:
      'Para {{alertedPatients, number}} de {{count, number}} pacientes, si cada alerta se resuelve en su día.',
    amongSample:
      'Para {{alertedPatients, number}} pacientes de una muestra de {{count, number}} entre {{patients, number}}, si cada alerta se resuelve en su día.',
    untried: 'Aún no hay con qué probarla',
    untriedCaption: 'Ningún paciente ha seguido este programa en los últimos {{days}} días.',
  },
});
