import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { Question } from '@mendalong/shared/contracts/questions';
import type { Say } from '../bothLanguages';
import { assessment, idOf, rankedChoices } from '../parts';

/** Turns a mean of 0 to 4 points into a score of 100 to 0. */
const OUT_OF_100 = { times: -25, plus: 100 };

const howOften = (say: Say, key: string, text: string): Question => ({
  id: idOf('question', key),
  type: 'single',
  introduction: say('Think about the last seven days.', 'Piense en los últimos siete días.'),
  text,
  required: true,
  weight: 0,
  options: [
    ...rankedChoices({
      never: say('Not at all', 'Ningún día'),
      once: say('On one day', 'Un día'),
      some: say('On a few days', 'Algunos días'),
      most: say('On most days', 'Casi todos los días'),
      always: say('Every day', 'Todos los días'),
    }),
    {
      id: idOf('choice', 'notApplicable'),
      label: say('Does not apply', 'No es mi caso'),
      points: null,
    },
  ],
});

const questionIds = (...keys: string[]): string[] => keys.map((key) => idOf('question', key));

/** Made up for this sample. It has not been validated, and its scores compare with no published one. */
export const outcome = (say: Say): Assessment =>
  assessment('outcome', {
    stage: 'ready',
    dueDayOffset: -13,
    title: say('Living with your knee', 'La vida con su rodilla'),
    timePoints: [
      {
        id: idOf('timePoint', 'before'),
        name: say('Before surgery', 'Antes de la cirugía'),
        opensDay: -13,
        closesDay: 0,
      },
      {
        id: idOf('timePoint', 'sixWeeks'),
        name: say('6 weeks', '6 semanas'),
        opensDay: 40,
        closesDay: 53,
      },
      {
        id: idOf('timePoint', 'twelveWeeks'),
        name: say('12 weeks', '12 semanas'),
        opensDay: 80,
        closesDay: 93,
      },
    ],
    questions: [
      howOften(
        say,
        'sleep',
        say('How often did your knee spoil your sleep?', '¿Cuántos días durmió mal por la rodilla?')
      ),
      howOften(
        say,
        'mind',
        say(
          'How often was an ache in your knee hard to ignore?',
          '¿Cuántos días le costó no pensar en el dolor de rodilla?'
        )
      ),
      howOften(
        say,
        'outings',
        say(
          'How often did your knee keep you from going out?',
          '¿Cuántos días dejó de salir por la rodilla?'
        )
      ),
      howOften(
        say,
        'jobs',
        say(
          'How often did your knee make you leave a job at home undone?',
          '¿Cuántos días dejó sin hacer una tarea de casa por la rodilla?'
        )
      ),
      howOften(
        say,
        'pastimes',
        say(
          'How often did your knee keep you from a pastime?',
          '¿Cuántos días dejó de disfrutar de una afición por la rodilla?'
        )
      ),
    ],
    scales: [
      {
        id: idOf('scale', 'comfort'),
        name: say('Comfort', 'Bienestar'),
        memberIds: questionIds('sleep', 'mind'),
        method: 'mean',
        fewestAnswered: 2,
        transform: OUT_OF_100,
        isHigherBetter: true,
      },
      {
        id: idOf('scale', 'activity'),
        name: say('Getting about', 'Actividad diaria'),
        memberIds: questionIds('outings', 'jobs', 'pastimes'),
        method: 'mean',
        fewestAnswered: 2,
        transform: OUT_OF_100,
        isHigherBetter: true,
      },
    ],
  });
