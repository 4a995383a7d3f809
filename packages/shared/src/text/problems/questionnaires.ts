export const questionnaireProblems = {
  changeNotAboveZero: {
    en: 'Type a number above 0, and choose above whether it is a rise or a fall.',
    es: 'Escriba un número mayor que 0 y elija arriba si es una subida o una bajada.',
  },
  conditionQuestionRemoved: {
    en: 'The question that its condition names has been removed. Choose another, or always ask it.',
    es: 'La pregunta de la que depende se ha quitado. Elija otra o pregúntela siempre.',
  },
  conditionQuestionLater: {
    en: 'The question that its condition names comes after it. Reorder them, or change the condition.',
    es: 'La pregunta de la que depende va después. Reordénelas o cambie la condición.',
  },
  conditionOnFreeText: {
    en: 'Its condition names a question that takes free text. Choose another, or always ask it.',
    es: 'Depende de una pregunta de texto libre. Elija otra o pregúntela siempre.',
  },
  conditionWithoutChoices: {
    en: 'Pick at least one choice that leads to this question.',
    es: 'Elija al menos una opción que lleve a esta pregunta.',
  },
  conditionChoiceRemoved: {
    en: 'A choice that its condition names has been removed. Pick its choices again.',
    es: 'Se ha quitado una opción de la que depende. Vuelva a elegir sus opciones.',
  },
  conditionNeverMet: {
    en: 'No possible answer meets its condition, so it would never be asked.',
    es: 'Ninguna respuesta posible cumple su condición, así que nunca se preguntaría.',
  },
  scaleWithoutMembers: {
    en: 'A scale needs at least one question, or an earlier scale.',
    es: 'Una escala necesita al menos una pregunta o una escala anterior.',
  },
  scaleMemberRemoved: {
    en: 'A question or scale in it has been removed. Open the scale, check it and save it again.',
    es: 'Se ha quitado una de sus preguntas o escalas. Abra la escala, revísela y guárdela de nuevo.',
  },
  scaleMemberFreeText: {
    en: 'A question in it takes free text, which has no points. Open the scale, check it and save it again.',
    es: 'Una de sus preguntas es de texto libre y no tiene puntos. Abra la escala, revísela y guárdela de nuevo.',
  },
  scaleMemberLater: {
    en: 'It includes a scale that comes after it. Reorder the scales.',
    es: 'Incluye una escala que va después. Reordene las escalas.',
  },
  scaleInRing: {
    en: 'It includes itself, directly or through another scale.',
    es: 'Se incluye a sí misma, directamente o a través de otra escala.',
  },
  scaleNeedsTooMany: {
    en: 'It needs more answers than it has questions and scales, so it would never have a score.',
    es: 'Necesita más respuestas que preguntas y escalas tiene, así que nunca tendría puntuación.',
  },
  scaleFewestOutOfRange: {
    en: 'Enter a whole number, from 1 to as many as the scale includes.',
    es: 'Escriba un número entero, de 1 a tantas como incluye la escala.',
  },
  scaleTableAndTransform: {
    en: 'It has both a conversion table and a formula. Open the scale and keep one.',
    es: 'Tiene a la vez una tabla de conversión y una fórmula. Abra la escala y deje solo una.',
  },
  scaleTableEmpty: {
    en: 'Paste or type the scores of the table.',
    es: 'Pegue o escriba las puntuaciones de la tabla.',
  },
  scaleWithoutRange: {
    en: 'Its lowest and highest points are unknown or the same, so they cannot become 0 to 100. Give each number question a lowest and a highest.',
    es: 'Sus puntos mínimos y máximos se desconocen o son iguales, y no pueden pasar a ser de 0 a 100. Dé un mínimo y un máximo a cada pregunta numérica.',
  },
  windowBackwards: {
    en: 'A time point closes before it opens.',
    es: 'Un momento se cierra antes de abrirse.',
  },
  windowsOverlap: {
    en: 'Two time points are open on the same day, and an answer can count for only one.',
    es: 'Dos momentos están abiertos el mismo día, y una respuesta solo puede contar para uno.',
  },
  anyTimeWithTimePoints: {
    en: 'It is set both for any time and for time points. Choose one.',
    es: 'Está puesto a la vez para cualquier momento y para momentos fijados. Elija uno.',
  },
  anyTimeTwice: {
    en: 'A patient can have only one assessment for any time. Change one, or keep them to different patients.',
    es: 'Un paciente solo puede tener un cuestionario para cualquier momento. Cambie uno o limítelos a pacientes distintos.',
  },
};
