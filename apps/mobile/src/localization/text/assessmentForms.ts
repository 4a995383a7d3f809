import { translated } from '../translated';

export const assessmentForms = translated({
  en: {
    timings: {
      never: 'Once',
      day: 'Every day',
      week: 'Every week',
      timePoints: 'At time points',
      anyTime: 'At any time',
    },
    explained: {
      timePoints:
        'It is asked once at each point, while that point is open. The days count from the start date, whatever stage the patient is in.',
      anyTime:
        'The patient opens it whenever something is wrong, in any stage and as often as they need. It is never due.',
    },
    timePoints: 'Time points',
    timePoint: 'Time point {{number}}',
    timePointHint: 'A name, such as “Before surgery” or “6 weeks”.',
    opens: 'Opens on',
    closes: 'Last day it is open',
    addTimePoint: 'Add a time point',
    reassurance: 'When no rule is broken (optional)',
    reassuranceHint:
      'The patient reads this after answering, and on Today for that day. It is left out while they have any advice or an unresolved alert.',
    askOnlyIf: 'Ask only if…',
    alwaysAsked: 'Always asked',
    earlierQuestion: 'Earlier question',
    noCondition: 'None: always ask',
    whenAnswerIs: 'Ask when its answer is',
    threshold: 'Number',
    condition: 'Asked only if the answer to “{{question}}” is {{answer}}.',
    noPoints: 'None',
    noPointsHint:
      'Leave the points empty for a choice such as “Does not apply”. A scale counts it as unanswered.',
    sameChoices: 'Use the choices of the question before',
    freeTextHint: 'It is never scored and raises no alert. It waits for staff, as a note does.',
    optional: 'may be skipped',
    dependents: 'These rely on it, and must be changed before you can publish:',
  },
  es: {
    timings: {
      never: 'Una vez',
      day: 'Cada día',
      week: 'Cada semana',
      timePoints: 'En momentos fijados',
      anyTime: 'En cualquier momento',
    },
    explained: {
      timePoints:
        'Se pregunta una vez en cada momento, mientras esté abierto. Los días se cuentan desde la fecha de inicio, sea cual sea la etapa del paciente.',
      anyTime:
        'El paciente lo abre cuando algo va mal, en cualquier etapa y tantas veces como necesite. Nunca queda pendiente.',
    },
    timePoints: 'Momentos',
    timePoint: 'Momento {{number}}',
    timePointHint: 'Un nombre, como «Antes de la cirugía» o «6 semanas».',
    opens: 'Se abre el',
    closes: 'Último día abierto',
    addTimePoint: 'Añadir un momento',
    reassurance: 'Si no se activa ninguna regla (opcional)',
    reassuranceHint:
      'El paciente lo lee al responder, y en Hoy durante ese día. No aparece mientras tenga algún consejo o una alerta sin resolver.',
    askOnlyIf: 'Preguntar solo si…',
    alwaysAsked: 'Se pregunta siempre',
    earlierQuestion: 'Pregunta anterior',
    noCondition: 'Ninguna: preguntar siempre',
    whenAnswerIs: 'Preguntar si su respuesta es',
    threshold: 'Número',
    condition: 'Solo se pregunta si la respuesta a «{{question}}» es {{answer}}.',
    noPoints: 'Nada',
    noPointsHint:
      'Deje los puntos en blanco en una opción como «No corresponde». Una escala la cuenta como sin responder.',
    sameChoices: 'Usar las opciones de la pregunta anterior',
    freeTextHint: 'Nunca puntúa ni da alertas. Queda a la espera del equipo, como una nota.',
    optional: 'se puede omitir',
    dependents: 'Esto depende de ella, y habrá que cambiarlo antes de publicar:',
  },
});
