import { translated } from '../translated';

export const seenReports = translated({
  en: {
    answers: 'Your care team has seen the answers from {{reportedAt}}',
    reading: 'Your care team has seen the reading from {{reportedAt}}',
    seen: 'Seen {{seenAt}}',
    seenBy: 'Seen by {{name}}, {{seenAt}}',
  },
  es: {
    answers: 'Su equipo ha visto las respuestas del {{reportedAt}}',
    reading: 'Su equipo ha visto la medición del {{reportedAt}}',
    seen: 'Visto el {{seenAt}}',
    seenBy: 'Visto por {{name}} el {{seenAt}}',
  },
});
