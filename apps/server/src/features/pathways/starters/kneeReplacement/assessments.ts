import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { Question } from '@mendalong/shared/contracts/questions';
import type { Say } from '../bothLanguages';
import { anythingElse, anyTimeCheck, warningSigns } from '../common';
import { assessment, idOf, rankedChoices } from '../parts';
import { outcome } from './outcome';

/** The keys of the assessments that ask about pain and the wound. */
export const CHECK_INS = ['firstDays', 'daily', 'weekly', 'recovery'];

const urgentSigns = (say: Say): Record<string, string> => ({
  chest: say('Chest pain or shortness of breath', 'Dolor en el pecho o falta de aire'),
  calf: say('A painful, hot or swollen calf', 'Una pantorrilla dolorida, caliente o hinchada'),
  fever: say('Fever or chills', 'Fiebre o escalofríos'),
  fall: say(
    'A fall, or a leg that suddenly will not hold you',
    'Una caída, o una pierna que de pronto no le sostiene'
  ),
  bleeding: say(
    'Bleeding that does not stop, or black stools',
    'Un sangrado que no para, o heces negras'
  ),
});

const checkIn = (say: Say): Question[] => [
  {
    id: idOf('question', 'pain'),
    type: 'scale',
    required: true,
    weight: 1,
    text: say('How bad is your knee pain right now?', '¿Cuánto le duele la rodilla ahora mismo?'),
    lowLabel: say('No pain', 'Sin dolor'),
    highLabel: say('Worst pain', 'El peor dolor'),
  },
  {
    id: idOf('question', 'eases'),
    type: 'single',
    required: true,
    weight: 0,
    showIf: { questionId: idOf('question', 'pain'), operator: 'gte', threshold: 6 },
    text: say(
      'Does it ease with rest and your pain relief?',
      '¿Se alivia con el reposo y el medicamento para el dolor?'
    ),
    options: rankedChoices({
      eases: say('Yes, it eases', 'Sí, se alivia'),
      staysBad: say('No, it stays as bad', 'No, sigue igual de fuerte'),
    }),
  },
  {
    id: idOf('question', 'wound'),
    type: 'single',
    required: true,
    weight: 0,
    introduction: say(
      'Leave any dressing on. Look at it, and at the skin around it.',
      'No se quite el apósito. Mírelo, y mire la piel que lo rodea.'
    ),
    text: say('How does your wound look?', '¿Qué aspecto tiene la herida?'),
    options: rankedChoices({
      clean: say('Clean and dry, or healed', 'Limpia y seca, o ya cerrada'),
      redder: say('A little redder than before', 'Un poco más roja que antes'),
      leaking: say('Leaking, opening or very red', 'Le sale líquido, se abre o está muy roja'),
    }),
  },
  warningSigns(say, urgentSigns(say)),
];

// Each stage has a check-in of its own, so that one still runs when staff hold a patient there.
export const assessments = (say: Say): Assessment[] => [
  outcome(say),
  assessment('firstDays', {
    stage: 'surgery',
    dueDayOffset: 1,
    repeat: { every: 'day', lastDay: 3 },
    title: say('First days check-in', 'Control de los primeros días'),
    questions: checkIn(say),
  }),
  assessment('daily', {
    stage: 'healing',
    dueDayOffset: 4,
    repeat: { every: 'day', lastDay: 14 },
    title: say('Daily check-in', 'Control diario'),
    questions: checkIn(say),
  }),
  assessment('weekly', {
    stage: 'strength',
    dueDayOffset: 15,
    repeat: { every: 'week', lastDay: 36 },
    title: say('Weekly knee review', 'Revisión semanal de la rodilla'),
    questions: [...checkIn(say), anythingElse(say)],
  }),
  assessment('recovery', {
    stage: 'dailyLife',
    dueDayOffset: 43,
    repeat: { every: 'week', lastDay: 78 },
    title: say('Recovery review', 'Revisión de la recuperación'),
    questions: [...checkIn(say), anythingElse(say)],
  }),
  anyTimeCheck(
    say,
    { stage: 'ready', dueDayOffset: -13 },
    {
      ...urgentSigns(say),
      leaking: say(
        'A wound that is leaking, opening or getting redder',
        'Una herida que suelta líquido, se abre o está más roja'
      ),
      worsePain: say('Pain that keeps getting worse', 'Un dolor que no deja de empeorar'),
    }
  ),
];
