import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { Question } from '@mendalong/shared/contracts/questions';
import type { Say } from '../bothLanguages';
import { anythingElse, anyTimeCheck, warningSigns } from '../common';
import { assessment, choiceIds, idOf, rankedChoices } from '../parts';

const urgentSigns = (say: Say): Record<string, string> => ({
  chest: say('Chest pain or pressure', 'Dolor o presión en el pecho'),
  struggling: say(
    'Struggling to breathe while sitting still',
    'Mucha dificultad para respirar en reposo'
  ),
  fainting: say('Fainting, or new confusion', 'Desmayo, o confusión que antes no tenía'),
  froth: say('Coughing up pink froth', 'Tos con espuma rosada'),
});

const checkIn = (say: Say): Question[] => [
  warningSigns(say, urgentSigns(say)),
  {
    id: idOf('question', 'breathing'),
    type: 'single',
    required: true,
    weight: 1,
    text: say('How is your breathing?', '¿Cómo está su respiración?'),
    options: rankedChoices({
      usualBreathing: say('As usual, or better', 'Como siempre, o mejor'),
      moving: say('Worse when I move about', 'Peor cuando me muevo'),
      lyingFlat: say('Worse when I lie flat, or it wakes me', 'Peor al acostarme, o me despierta'),
    }),
  },
  {
    id: idOf('question', 'slept'),
    type: 'single',
    required: true,
    weight: 0,
    showIf: { questionId: idOf('question', 'breathing'), optionIds: choiceIds('lyingFlat') },
    text: say('How did you sleep last night?', '¿Cómo durmió anoche?'),
    options: rankedChoices({
      usualPillows: say('On my usual pillows', 'Con mis almohadas de siempre'),
      morePillows: say('On more pillows than usual', 'Con más almohadas que de costumbre'),
      chair: say('I had to sit up in a chair', 'Tuve que sentarme en un sillón'),
    }),
  },
  {
    id: idOf('question', 'swelling'),
    type: 'single',
    required: true,
    weight: 1,
    text: say(
      'How swollen are your ankles, legs or belly?',
      '¿Cuánta hinchazón tiene en los tobillos, las piernas o el vientre?'
    ),
    options: rankedChoices({
      usualSwelling: say('As usual, or less', 'Como siempre, o menos'),
      littleMore: say('A little more than usual', 'Un poco más que de costumbre'),
      muchMore: say('Much more than usual', 'Mucha más que de costumbre'),
    }),
  },
  {
    id: idOf('question', 'energy'),
    type: 'single',
    required: true,
    weight: 1,
    text: say('How is your energy?', '¿Cómo está de energía?'),
    options: rankedChoices({
      usualEnergy: say('As usual, or better', 'Como siempre, o mejor'),
      tired: say('I tire more easily', 'Me canso con más facilidad'),
      exhausted: say('Too tired to wash or dress', 'No tengo fuerzas para lavarme o vestirme'),
    }),
  },
];

const greenZone = (say: Say): string =>
  say(
    'Today’s answers are in the green zone. Keep taking your medicines, and weigh yourself each morning. If you feel worse, call your care team.',
    'Las respuestas de hoy están en la zona verde. Siga tomando sus medicamentos y pésese cada mañana. Si se encuentra peor, llame a su equipo de atención.'
  );

const howSure = (say: Say, key: string, text: string): Question => ({
  id: idOf('question', key),
  type: 'scale',
  text,
  required: true,
  weight: 0.5,
  lowLabel: say('Not at all sure', 'Nada claro'),
  highLabel: say('Completely sure', 'Totalmente claro'),
});

// Each stage has a check-in of its own, so that one still runs when staff hold a patient there.
export const assessments = (say: Say): Assessment[] => [
  assessment('firstWeek', {
    stage: 'firstWeek',
    dueDayOffset: 1,
    repeat: { every: 'day', lastDay: 7 },
    isHigherBetter: false,
    title: say('First week check-in', 'Control de la primera semana'),
    questions: checkIn(say),
    reassurance: greenZone(say),
  }),
  assessment('managing', {
    stage: 'firstWeek',
    dueDayOffset: 5,
    isHigherBetter: true,
    title: say('Managing at home', 'Cómo le va en casa'),
    questions: [
      howSure(
        say,
        'medicines',
        say(
          'How sure are you about which medicines to take, and when?',
          '¿Tiene claro qué medicamentos tomar y cuándo?'
        )
      ),
      howSure(
        say,
        'calling',
        say(
          'How sure are you about when to call for help?',
          '¿Tiene claro cuándo debe pedir ayuda?'
        )
      ),
      anythingElse(say),
    ],
  }),
  assessment('daily', {
    stage: 'routine',
    dueDayOffset: 8,
    repeat: { every: 'day', lastDay: 30 },
    isHigherBetter: false,
    title: say('Daily heart check-in', 'Control diario del corazón'),
    questions: checkIn(say),
    reassurance: greenZone(say),
  }),
  assessment('weekly', {
    stage: 'livingWell',
    dueDayOffset: 31,
    repeat: { every: 'week', lastDay: 87 },
    isHigherBetter: false,
    title: say('Weekly heart check-in', 'Control semanal del corazón'),
    questions: [...checkIn(say), anythingElse(say)],
    reassurance: greenZone(say),
  }),
  anyTimeCheck(
    say,
    { stage: 'firstWeek', dueDayOffset: 1 },
    {
      ...urgentSigns(say),
      breathless: say(
        'More breathless than usual, or needing more pillows',
        'Más falta de aire que de costumbre, o necesidad de más almohadas'
      ),
      swollen: say('More swollen than usual', 'Más hinchazón que de costumbre'),
      dizzy: say('Dizziness, vomiting or diarrhoea', 'Mareo, vómitos o diarrea'),
    }
  ),
];
