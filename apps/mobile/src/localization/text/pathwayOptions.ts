import { translated } from '../translated';

export const pathwayOptions = translated({
  en: {
    title: 'Options and targets',
    caption: 'What differs from one patient to the next',
    options: 'Options',
    noOptions:
      'An option is a yes-or-no question that staff answer about each patient, such as “Has a stoma”. Any item can then be only for some patients.',
    addOption: 'Add an option',
    uses_zero: 'Not used yet',
    uses_one: 'Used by 1 item',
    uses_other: 'Used by {{count}} items',
    optionLabel: 'What staff answer yes or no to',
    optionLabelHint:
      'Such as “Has a stoma” or “Left eye”. Rewording it keeps the answers given so far, so add a new option for a different question.',
    targets: 'Targets',
    noTargets:
      'A target is a number that staff set for each patient, such as a dry weight. The patient sees it, and a rule can watch the distance from it.',
    addTarget: 'Add a target',
    targetLabel: 'Name of the target',
    targetLabelHint: 'Such as “Dry weight” or “Steps a day”. Patients see it.',
    default: 'Default, in {{unit}} (optional)',
    defaultHint: 'It applies until staff set the patient’s own.',
    withDefault: '{{field}} · {{amount}} by default',
    withoutDefault: '{{field}} · staff set it for each patient',
    onlyFor: 'Only for some patients',
    everyone: 'Now for everyone',
    onlyWith: 'Only with: {{options}}',
    onlyWithout: 'Only without: {{options}}',
    or: ' or ',
    match: 'For patients with',
    matches: { any: 'Any of these', none: 'None of these' },
    unanswered:
      'Until staff have answered, a patient gets no task, content or assessment that depends on the answer. Rules apply either way.',
    giveToEveryone: 'Give it to everyone',
  },
  es: {
    title: 'Opciones y objetivos',
    caption: 'Lo que cambia de un paciente a otro',
    options: 'Opciones',
    noOptions:
      'Una opción es una pregunta de sí o no que el equipo responde sobre cada paciente, como «Tiene un estoma». Así, cualquier elemento puede ser solo para algunos pacientes.',
    addOption: 'Añadir una opción',
    uses_zero: 'Aún no se usa',
    uses_one: 'La usa 1 elemento',
    uses_other: 'La usan {{count}} elementos',
    optionLabel: 'A qué responde el equipo sí o no',
    optionLabelHint:
      'Por ejemplo, «Tiene un estoma» u «Ojo izquierdo». Si cambia el texto se conservan las respuestas, así que añada otra opción para una pregunta distinta.',
    targets: 'Objetivos',
    noTargets:
      'Un objetivo es un número que el equipo fija para cada paciente, como el peso seco. El paciente lo ve, y una regla puede vigilar cuánto se aleja de él.',
    addTarget: 'Añadir un objetivo',
    targetLabel: 'Nombre del objetivo',
    targetLabelHint: 'Por ejemplo, «Peso seco» o «Pasos al día». Los pacientes lo ven.',
    default: 'Valor inicial, en {{unit}} (opcional)',
    defaultHint: 'Se aplica hasta que el equipo fije el del paciente.',
    withDefault: '{{field}} · valor inicial de {{amount}}',
    withoutDefault: '{{field}} · el equipo lo fija para cada paciente',
    onlyFor: 'Solo para algunos pacientes',
    everyone: 'Ahora es para todos',
    onlyWith: 'Solo con: {{options}}',
    onlyWithout: 'Solo sin: {{options}}',
    or: ' o ',
    match: 'Para pacientes con',
    matches: { any: 'Alguna de estas', none: 'Ninguna de estas' },
    unanswered:
      'Hasta que el equipo responda, el paciente no recibe las tareas, el contenido ni los cuestionarios que dependan de la respuesta. Las reglas se aplican igualmente.',
    giveToEveryone: 'Dejarlo para todos',
  },
});
