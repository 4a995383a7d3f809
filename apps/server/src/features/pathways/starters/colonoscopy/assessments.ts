import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { Question } from '@mendalong/shared/contracts/questions';
import type { Say } from '../bothLanguages';
import { anythingElse, anyTimeCheck, warningSigns } from '../common';
import { assessment, choiceIds, idOf, rankedChoices, tickedChoices } from '../parts';

const urgentSigns = (say: Say): Record<string, string> => ({
  breathing: say(
    'Chest pain, trouble breathing, or a swollen face or throat',
    'Dolor en el pecho, dificultad para respirar, o hinchazón de la cara o la garganta'
  ),
  fainting: say('Fainting or confusion', 'Desmayo o confusión'),
  belly: say(
    'Severe belly pain, or a hard, swollen belly',
    'Dolor de vientre intenso, o vientre duro e hinchado'
  ),
  heavyBleeding: say('Heavy bleeding, or clots', 'Sangrado abundante, o coágulos'),
  bleeding: say(
    'Bleeding that keeps coming back, or black stools',
    'Un sangrado que se repite, o heces negras'
  ),
  dry: say('Vomiting, dizziness, or very little urine', 'Vómitos, mareo o muy poca orina'),
  fever: say('Fever or chills', 'Fiebre o escalofríos'),
});

/** Asked of everyone, so that it catches what staff have not recorded. */
const medicineQuestions = (say: Say): Question[] => [
  {
    id: idOf('question', 'needsPlan'),
    type: 'multi',
    required: true,
    weight: 0,
    text: say('Do you take or have any of these?', '¿Toma o tiene algo de esta lista?'),
    options: tickedChoices({
      bloodThinner: say('A blood thinner', 'Un anticoagulante o antiagregante'),
      diabetes: say(
        'Medicine for diabetes or weight loss',
        'Medicamentos para la diabetes o para bajar de peso'
      ),
      iron: say('Iron, or water tablets', 'Hierro o diuréticos'),
      disease: say('Heart or kidney disease', 'Una enfermedad del corazón o de los riñones'),
    }),
  },
  {
    id: idOf('question', 'hasPlan'),
    type: 'single',
    required: true,
    weight: 0,
    showIf: {
      questionId: idOf('question', 'needsPlan'),
      optionIds: choiceIds('bloodThinner', 'diabetes', 'iron', 'disease'),
    },
    text: say(
      'Has your care team told you what to do about each one before the test?',
      '¿Le ha dicho su equipo de atención qué hacer en cada caso antes de la prueba?'
    ),
    options: rankedChoices({
      hasPlan: say('Yes, I have a plan', 'Sí, tengo un plan'),
      noPlan: say('No, or I am not sure', 'No, o no lo tengo claro'),
    }),
  },
];

const preparationQuestions = (say: Say): Question[] => [
  {
    id: idOf('question', 'finished'),
    type: 'single',
    required: true,
    weight: 0,
    introduction: say(
      'Answer this after the second half.',
      'Responda después de la segunda mitad.'
    ),
    text: say('Did you drink all of the preparation?', '¿Bebió toda la preparación?'),
    options: rankedChoices({
      finished: say('Yes, all of it', 'Sí, toda'),
      unfinished: say('No, or I could not keep it down', 'No, o la vomité'),
    }),
  },
  {
    id: idOf('question', 'result'),
    type: 'single',
    required: true,
    weight: 0,
    showIf: { questionId: idOf('question', 'finished'), optionIds: choiceIds('finished') },
    text: say('What did you last pass?', '¿Cómo fue su última evacuación?'),
    options: rankedChoices({
      clear: say('Clear or yellow liquid', 'Líquido claro o amarillo'),
      notClear: say(
        'Brown liquid, something solid, or nothing',
        'Líquido marrón, algo sólido, o nada'
      ),
    }),
  },
];

export const assessments = (say: Say): Assessment[] => [
  assessment('medicines', {
    stage: 'planning',
    dueDayOffset: -9,
    title: say('Your medicines and health', 'Sus medicamentos y su salud'),
    timePoints: [
      {
        id: idOf('timePoint', 'before'),
        name: say('Before the test', 'Antes de la prueba'),
        opensDay: -9,
        closesDay: 0,
      },
    ],
    questions: [...medicineQuestions(say), anythingElse(say)],
  }),
  // A repeat with one turn ends with its day, where a one-off would still wait after the test.
  assessment('ready', {
    stage: 'testDay',
    dueDayOffset: 1,
    repeat: { every: 'day', lastDay: 1 },
    title: say('Ready for your test?', '¿Todo listo para la prueba?'),
    questions: [...preparationQuestions(say), warningSigns(say, urgentSigns(say))],
  }),
  assessment('afterwards', {
    stage: 'afterwards',
    dueDayOffset: 2,
    repeat: { every: 'day', lastDay: 3 },
    title: say('Check-in after your test', 'Control después de la prueba'),
    questions: [warningSigns(say, urgentSigns(say)), anythingElse(say)],
  }),
  anyTimeCheck(
    say,
    { stage: 'planning', dueDayOffset: -9 },
    {
      ...urgentSigns(say),
      shaky: say('Feeling shaky and sweaty', 'Temblor y sudor'),
      unfinished: say('I cannot finish the preparation', 'No puedo terminar la preparación'),
    }
  ),
];
