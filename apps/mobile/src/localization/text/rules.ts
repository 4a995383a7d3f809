import { translated } from '../translated';

export const rules = translated({
  en: {
    operator: { gt: 'above {{threshold}}', lt: 'below {{threshold}}', eq: 'exactly {{threshold}}' },
    riseBy: {
      gt: 'more than {{threshold}}',
      lt: 'less than {{threshold}}',
      eq: 'exactly {{threshold}}',
    },
    score: 'The score for “{{subject}}” is {{comparison}}',
    answer: 'The answer to “{{subject}}” is {{comparison}}',
    adherence: 'Adherence is {{comparison}}',
    reading: '{{field}} is {{comparison}}',
    rise: '{{field}} rises by {{comparison}} within {{days}}',
    noReading: '{{type}}: nothing logged for {{days}}',
    outOfRange: '{{type}}: a reading outside the limits was reported',
    days_one: '1 day',
    days_other: '{{count}} days',
    up: 'Up {{amount}}',
    showEarlier: 'Show earlier ({{total, number}} more)',
    entryChange: { edited: 'Reading edited since', deleted: 'Reading deleted since' },
  },
  es: {
    operator: {
      gt: 'mayor que {{threshold}}',
      lt: 'menor que {{threshold}}',
      eq: 'exactamente {{threshold}}',
    },
    riseBy: {
      gt: 'más de {{threshold}}',
      lt: 'menos de {{threshold}}',
      eq: 'exactamente {{threshold}}',
    },
    score: 'La puntuación de «{{subject}}» es {{comparison}}',
    answer: 'La respuesta a «{{subject}}» es {{comparison}}',
    adherence: 'La adherencia es {{comparison}}',
    reading: '{{field}} es {{comparison}}',
    rise: '{{field}} sube {{comparison}} en {{days}}',
    noReading: '{{type}}: sin registros durante {{days}}',
    outOfRange: '{{type}}: se avisó de una medición fuera de los límites',
    days_one: '1 día',
    days_other: '{{count}} días',
    up: 'Subió {{amount}}',
    showEarlier: 'Ver anteriores ({{total, number}} más)',
    entryChange: { edited: 'Medición editada después', deleted: 'Medición eliminada después' },
  },
});
