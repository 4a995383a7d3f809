import { translated } from '../translated';

export const education = translated({
  en: {
    title: 'Information',
    heading: 'Does the patient hold the information?',
    understoodOf: '{{understood}} of {{total}} understood',
    questions_one: '1 question is waiting',
    questions_other: '{{count}} questions are waiting',
    status: {
      not_opened: 'Not opened',
      opened: 'Opened',
      understood: 'Understood',
      question: 'Has a question',
    },
    earlier: {
      opened: 'Opened an earlier wording',
      understood: 'Understood an earlier wording',
      question: 'Asked about an earlier wording',
    },
    released: 'Released {{date}}',
    left: 'No longer in the library',
    openedByCarers: 'In the care circle, opened by {{names}}',
    emptyTitle: 'Nothing released yet',
    emptyBody: 'Articles and videos are listed here from the day that the patient gets them.',
    answer: 'Answer',
    answerLabel: 'Answer for the patient (optional)',
    answerHint: 'Leave this empty if you have already talked.',
    callInstead:
      'This item has left the patient’s library, so they cannot read an answer here. Call them, or send an update.',
    markAnswered: 'Mark as answered',
    markedAnswered: 'Question marked as answered',
    answeredMeanwhile:
      'This question was answered while you were writing. You can still send your words to the patient.',
    sendAsUpdate: 'Send as an update',
    whatTheySee: 'What the patient was given',
    askedAboutEarlier: 'This is the wording that they asked about. It has since been updated.',
  },
  es: {
    title: 'Información',
    heading: '¿Tiene el paciente la información?',
    understoodOf: 'Entendidos: {{understood}} de {{total}}',
    questions_one: '1 pregunta sin responder',
    questions_other: '{{count}} preguntas sin responder',
    status: {
      not_opened: 'Sin abrir',
      opened: 'Abierto',
      understood: 'Entendido',
      question: 'Tiene una pregunta',
    },
    earlier: {
      opened: 'Abrió un texto anterior',
      understood: 'Entendió un texto anterior',
      question: 'Preguntó por un texto anterior',
    },
    released: 'Desde el {{date}}',
    left: 'Ya no está en la biblioteca',
    openedByCarers: 'En el círculo de cuidado, abierto por {{names}}',
    emptyTitle: 'Aún no hay nada disponible',
    emptyBody:
      'Los artículos y los vídeos aparecen aquí desde el día en que el paciente los recibe.',
    answer: 'Responder',
    answerLabel: 'Respuesta para el paciente (opcional)',
    answerHint: 'Déjelo en blanco si ya lo han hablado.',
    callInstead:
      'Esto ya no está en la biblioteca del paciente, así que no podría leer aquí una respuesta. Llámele o envíele un mensaje.',
    markAnswered: 'Marcar como respondida',
    markedAnswered: 'Pregunta marcada como respondida',
    answeredMeanwhile:
      'Esta pregunta se respondió mientras usted escribía. Aún puede enviar su texto al paciente.',
    sendAsUpdate: 'Enviar como mensaje',
    whatTheySee: 'Lo que recibió el paciente',
    askedAboutEarlier: 'Este es el texto por el que preguntó. Después se ha actualizado.',
  },
});
