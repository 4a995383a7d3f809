import { readingWords } from '@mendalong/shared/readings/readingWords';
import { translated } from '../translated';

export const readings = translated({
  en: {
    ...readingWords.en,
    oneStep: '1 step',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  es: {
    ...readingWords.es,
    oneStep: '1 paso',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
});
