import { translated } from '../translated';

export const publishing = translated({
  en: {
    review: 'Review and publish',
    publish: 'Publish',
    done: '{{name}} is published',
    problems_one: '1 problem to put right first',
    problems_other: '{{count}} problems to put right first',
    firstTime: 'Once it is published, staff can enrol patients on it.',
    reach_zero: 'No patient is on this pathway now. The changes apply to those you enrol.',
    reach_one:
      'This changes the plan of 1 patient, from today. Their past tasks, answers and alerts stay as they are.',
    reach_other:
      'This changes the plan of {{count, number}} patients, from today. Their past tasks, answers and alerts stay as they are.',
    changes: 'What changes',
    change: { added: 'added', changed: 'changed', moved: 'reordered', removed: 'removed' },
    smallCorrection: 'Only a small correction',
    smallCorrectionHint: 'Its meaning is the same',
    unreadAgain: 'It will be unread again, and patients will be asked if they understand it.',
    staysRead: 'It will stay read and understood.',
    untilNow: 'Until now: {{rule}}',
    rescored: 'What it watches is counted differently now, so check its threshold.',
    choicesChanged: 'Its question’s choices or points have changed, so check which of them alert.',
    unwatchedChoices:
      'No rule alerts on the new choice {{choices}}. If it should alert, tick it in a rule.',
    droppedThresholds_one: '1 patient loses the threshold or choices that staff set for them.',
    droppedThresholds_other:
      '{{count, number}} patients lose the thresholds or choices that staff set for them.',
    restoredThresholds_one: '1 patient gets back the threshold that staff once set for them.',
    restoredThresholds_other:
      '{{count, number}} patients get back the thresholds that staff once set for them.',
    reviewed: 'Our clinicians have reviewed this sample',
    nothingTitle: 'Everything is published',
    nothingBody: 'Patients follow this pathway as it now stands.',
  },
  es: {
    review: 'Revisar y publicar',
    publish: 'Publicar',
    done: 'Se ha publicado {{name}}',
    problems_one: '1 problema que corregir antes',
    problems_other: '{{count}} problemas que corregir antes',
    firstTime: 'Cuando lo publique, el equipo podrá inscribir pacientes.',
    reach_zero:
      'Ahora no hay pacientes en este programa. Los cambios valdrán para los que inscriba.',
    reach_one:
      'Esto cambia el plan de 1 paciente desde hoy. Sus tareas, respuestas y alertas anteriores quedan igual.',
    reach_other:
      'Esto cambia el plan de {{count, number}} pacientes desde hoy. Sus tareas, respuestas y alertas anteriores quedan igual.',
    changes: 'Qué cambia',
    change: { added: 'se añade', changed: 'cambia', moved: 'cambia de orden', removed: 'se quita' },
    smallCorrection: 'Solo es una corrección menor',
    smallCorrectionHint: 'Su sentido no cambia',
    unreadAgain: 'Volverá a estar sin leer, y se preguntará a los pacientes si lo entienden.',
    staysRead: 'Seguirá como leído y entendido.',
    untilNow: 'Hasta ahora: {{rule}}',
    rescored: 'Lo que vigila se cuenta ahora de otra forma, así que revise su umbral.',
    choicesChanged:
      'Han cambiado las opciones o los puntos de su pregunta, así que revise cuáles dan la alerta.',
    unwatchedChoices:
      'Ninguna regla alerta con la nueva opción {{choices}}. Si debe alertar, márquela en una regla.',
    droppedThresholds_one: '1 paciente pierde el umbral o las opciones que le fijó el equipo.',
    droppedThresholds_other:
      '{{count, number}} pacientes pierden el umbral o las opciones que les fijó el equipo.',
    restoredThresholds_one: '1 paciente recupera el umbral que le había fijado el equipo.',
    restoredThresholds_other:
      '{{count, number}} pacientes recuperan el umbral que les había fijado el equipo.',
    reviewed: 'Nuestros clínicos han revisado este ejemplo',
    nothingTitle: 'Todo está publicado',
    nothingBody: 'Los pacientes siguen este programa tal como está.',
  },
});
