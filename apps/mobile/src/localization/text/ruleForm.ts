import { translated } from '../translated';

export const ruleForm = translated({
  en: {
    needsTask: 'Add a task to a stage first. One that is done as needed is never missed.',
    target: 'Target',
    needsTarget: 'Add a target to the pathway first.',
    direction: 'Which way',
    directions: {
      rise: { up: 'Rises', down: 'Falls' },
      target: { up: 'Above the target', down: 'Below the target' },
    },
    extents: { gt: 'More than', gte: 'At least', lt: 'Less than', lte: 'At most', eq: 'Exactly' },
    waitForRun: 'Wait for several in a row',
    inARow: 'How many in a row',
    runHint: 'Until then there is no alert and no advice.',
    repeatHint:
      'Until then the patient is asked to measure again. If they don’t, there is no alert, so add a rule on one reading for dangerous values.',
    lapseAdviceHint: 'Shown on Today once the alert opens, with the words “not a diagnosis”.',
  },
  es: {
    needsTask:
      'Añada antes una tarea a una etapa. Las que se hacen cuando se necesitan no cuentan.',
    target: 'Objetivo',
    needsTarget: 'Añada antes un objetivo al programa.',
    direction: 'En qué sentido',
    directions: {
      rise: { up: 'Sube', down: 'Baja' },
      target: { up: 'Por encima', down: 'Por debajo' },
    },
    extents: { gt: 'Más de', gte: 'Al menos', lt: 'Menos de', lte: 'Como máximo', eq: 'Igual a' },
    waitForRun: 'Esperar a varias seguidas',
    inARow: 'Cuántas veces seguidas',
    runHint: 'Hasta entonces no hay alerta ni consejo.',
    repeatHint:
      'Hasta entonces se pide al paciente que repita la medición. Si no lo hace, no hay alerta: añada una regla de una sola medición para los valores peligrosos.',
    lapseAdviceHint:
      'Se muestra en Hoy al abrirse la alerta, con el aviso de que no es un diagnóstico.',
  },
});
