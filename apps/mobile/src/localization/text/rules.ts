import { translated } from '../translated';

export const rules = translated({
  en: {
    operator: { gt: 'above {{threshold}}', lt: 'below {{threshold}}', eq: 'exactly {{threshold}}' },
    score: 'The score for “{{subject}}” is {{comparison}}',
    answer: 'The answer to “{{subject}}” is {{comparison}}',
    adherence: 'Adherence is {{comparison}}',
    reading: 'A reading is {{comparison}}',
  },
  es: {
    operator: {
      gt: 'mayor que {{threshold}}',
      lt: 'menor que {{threshold}}',
      eq: 'exactamente {{threshold}}',
    },
    score: 'La puntuación de «{{subject}}» es {{comparison}}',
    answer: 'La respuesta a «{{subject}}» es {{comparison}}',
    adherence: 'La adherencia es {{comparison}}',
    reading: 'Una medición es {{comparison}}',
  },
});
