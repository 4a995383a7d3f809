export const pathwayProblems = {
  articleTooLong: {
    en: 'Use at most 20,000 characters.',
    es: 'Use 20 000 caracteres como máximo.',
  },
  dayOutOfRange: {
    en: 'Enter a whole number: a day from 1 to 3,650, or from 1 to 365 days to go.',
    es: 'Escriba un número entero: un día del 1 al 3650, o de 1 a 365 días antes.',
  },
  daysOutOfRange: {
    en: 'Enter a whole number of days, from 1 to 90.',
    es: 'Escriba un número entero de días, de 1 a 90.',
  },
  amountOutOfRange: {
    en: 'Enter a number between minus and plus one million.',
    es: 'Escriba un número entre menos y más un millón.',
  },
  pathwayFull: {
    en: 'A pathway holds up to 30 stages, 200 tasks, 200 articles and videos, 50 assessments and 100 rules.',
    es: 'Un programa admite hasta 30 etapas, 200 tareas, 200 artículos y vídeos, 50 cuestionarios y 100 reglas.',
  },
  dayTooLarge: {
    en: 'One day’s tasks and all the assessments can hold up to 140 KB of text, so that a phone can keep them. Shorten the instructions and video steps, which count at each time of day, or remove questions. Over the limit by:',
    es: 'Las tareas de un día y todos los cuestionarios admiten hasta 140 KB de texto, para que el teléfono pueda guardarlos. Acorte las instrucciones y los pasos de los vídeos, que cuentan en cada hora, o quite preguntas. Se supera el límite en:',
  },
  rulesTooLarge: {
    en: 'The rules can hold up to 100 KB of text, so that a phone can keep them. Shorten their advice. Over the limit by:',
    es: 'Las reglas admiten hasta 100 KB de texto, para que el teléfono pueda guardarlas. Acorte sus consejos. Se supera el límite en:',
  },
  libraryTooLarge: {
    en: 'Articles and videos can hold up to 1,200 KB of text and captions, so that a phone can keep them. Shorten or remove some. Over the limit by:',
    es: 'Los artículos y vídeos admiten hasta 1200 KB de texto y subtítulos, para que el teléfono pueda guardarlos. Acorte o quite algunos. Se supera el límite en:',
  },
  tooManyOptions: {
    en: 'A pathway holds up to 30 options.',
    es: 'Un programa admite hasta 30 opciones.',
  },
  tooManyScales: {
    en: 'An assessment holds up to 20 scales.',
    es: 'Un cuestionario admite hasta 20 escalas.',
  },
  tooManyTimePoints: {
    en: 'An assessment holds up to 12 time points.',
    es: 'Un cuestionario admite hasta 12 momentos.',
  },
  questionnaireFull: {
    en: 'An assessment holds up to 100 questions, with up to 30 answers each.',
    es: 'Un cuestionario admite hasta 100 preguntas, con hasta 30 respuestas cada una.',
  },
  itemRepeated: {
    en: 'The same item is listed twice.',
    es: 'El mismo elemento aparece dos veces.',
  },
  noStages: { en: 'Add at least one stage.', es: 'Añada al menos una etapa.' },
  pathwayNameTaken: {
    en: 'Another published pathway has this name, so staff could not tell the two apart.',
    es: 'Otro programa publicado tiene este nombre, y el equipo no podría distinguirlos.',
  },
  heldStageRemoved: {
    en: 'Staff hold patients in this stage, and the draft removes it. Move those patients first, or discard the draft.',
    es: 'Hay pacientes fijados en esta etapa, y el borrador la quita. Muévalos primero o descarte el borrador.',
  },
  stagesShareDay: {
    en: 'Another stage begins on the same day.',
    es: 'Otra etapa empieza el mismo día.',
  },
  stageRemoved: {
    en: 'Its stage has been removed. Choose another.',
    es: 'Su etapa se ha quitado. Elija otra.',
  },
  lastDayBeforeFirst: {
    en: 'The last day comes before the first.',
    es: 'El último día es anterior al primero.',
  },
  daysBeforeStage: {
    en: 'It falls before its stage begins. Days count from the patient’s start date, not from the stage’s. Change its days or its stage.',
    es: 'Cae antes de que empiece su etapa. Los días se cuentan desde la fecha de inicio del paciente, no de la etapa. Cambie sus días o su etapa.',
  },
  linkedContentRemoved: {
    en: 'The article or video that it opens has been removed.',
    es: 'El artículo o vídeo que abre se ha quitado.',
  },
  linkedContentComesLater: {
    en: 'The article or video that it opens is released after the task’s first day.',
    es: 'El artículo o vídeo que abre aparece después del primer día de la tarea.',
  },
  articleEmpty: { en: 'This article has no text.', es: 'Este artículo no tiene texto.' },
  videoEmpty: {
    en: 'Upload a video, or write the steps.',
    es: 'Suba un vídeo o escriba los pasos.',
  },
  videoFileUnknown: {
    en: 'Its video file is not among this clinic’s uploads. Upload it again.',
    es: 'Su archivo de vídeo no está entre los de esta clínica. Súbalo de nuevo.',
  },
  pictureFileUnknown: {
    en: 'One of its pictures is not among this clinic’s uploads. Remove it, and add it again.',
    es: 'Una de sus imágenes no está entre las de esta clínica. Quítela y añádala de nuevo.',
  },
  captionsUnreadable: {
    en: 'These captions cannot be read. Use a WebVTT (.vtt) or SubRip (.srt) file.',
    es: 'No se pueden leer estos subtítulos. Use un archivo WebVTT (.vtt) o SubRip (.srt).',
  },
  captionTimesUnreadable: {
    en: 'The times of one caption cannot be read. Correct this line in the file:',
    es: 'No se pueden leer los tiempos de un subtítulo. Corrija esta línea del archivo:',
  },
  captionEndsEarly: {
    en: 'A caption must end after it starts.',
    es: 'Un subtítulo debe terminar después de empezar.',
  },
  captionSecondOutOfRange: {
    en: 'Enter a second of the video, from 0 to 7,200.',
    es: 'Escriba un segundo del vídeo, de 0 a 7200.',
  },
  noQuestions: {
    en: 'This assessment has no questions.',
    es: 'Este cuestionario no tiene preguntas.',
  },
  tooFewOptions: {
    en: 'A question with choices needs at least two.',
    es: 'Una pregunta con opciones necesita al menos dos.',
  },
  rangeBackwards: {
    en: 'The highest number allowed is below the lowest.',
    es: 'El número máximo es menor que el mínimo.',
  },
  conversionLacksSums: {
    en: 'The conversion table has no score for these sums:',
    es: 'La tabla de conversión no tiene puntuación para estas sumas:',
  },
  conversionRepeatsSums: {
    en: 'The conversion table has more than one score for these sums:',
    es: 'La tabla de conversión tiene más de una puntuación para estas sumas:',
  },
  conversionOpenEnded: {
    en: 'The answers can add up to more sums than a conversion table holds. Keep number questions out of the score, or use no table.',
    es: 'Las respuestas pueden dar más sumas de las que caben en una tabla de conversión. Deje las preguntas numéricas fuera de la puntuación o no use tabla.',
  },
  conversionWithoutScore: {
    en: 'A conversion table needs a question that counts towards the score.',
    es: 'Una tabla de conversión necesita una pregunta que cuente para la puntuación.',
  },
  ruleTaskRemoved: {
    en: 'The task that it watches has been removed.',
    es: 'La tarea que vigila se ha quitado.',
  },
  ruleTargetRemoved: {
    en: 'The pathway asks for no target for this reading. Add one, or change the rule.',
    es: 'El programa no pide un objetivo para esta medición. Añada uno o cambie la regla.',
  },
  ruleAssessmentRemoved: {
    en: 'The assessment that this rule watches has been removed.',
    es: 'El cuestionario que vigila esta regla se ha quitado.',
  },
  ruleQuestionRemoved: {
    en: 'The question that this rule watches has been removed.',
    es: 'La pregunta que vigila esta regla se ha quitado.',
  },
  ruleScaleRemoved: {
    en: 'The scale that this rule watches has been removed.',
    es: 'La escala que vigila esta regla se ha quitado.',
  },
  ruleOnFreeText: {
    en: 'A rule cannot watch free text. Staff read it as they read a note.',
    es: 'Una regla no puede vigilar texto libre. El equipo lo lee como una nota.',
  },
  ruleAssessmentNeverDue: {
    en: 'That assessment is opened at any time, so it is never left unanswered.',
    es: 'Ese cuestionario se abre en cualquier momento, así que nunca queda sin responder.',
  },
  ruleChoiceRemoved: {
    en: 'A choice that this rule watches has been removed. Pick its choices again.',
    es: 'Se ha quitado una opción que vigila esta regla. Vuelva a elegir sus opciones.',
  },
  ruleWithoutChoices: {
    en: 'Pick at least one choice that raises the alert.',
    es: 'Elija al menos una opción que dé la alerta.',
  },
  ruleTakesChoices: {
    en: 'This question has choices, so a number cannot be used. Pick the choices that raise the alert.',
    es: 'Esta pregunta tiene opciones, así que no admite un número. Elija las que dan la alerta.',
  },
  ruleWithoutScore: {
    en: 'That assessment has no total, because none of its questions counts towards one.',
    es: 'Ese cuestionario no tiene total, porque ninguna pregunta cuenta para él.',
  },
  ruleOutOfReach: {
    en: 'No possible value breaks this rule, so it would never raise an alert.',
    es: 'Ningún valor posible activa esta regla, así que nunca daría una alerta.',
  },
  ruleAlwaysBroken: {
    en: 'Every possible value breaks this rule, so it would always raise an alert.',
    es: 'Cualquier valor posible activa esta regla, así que siempre daría una alerta.',
  },
  ruleBrokenByNothingMissed: {
    en: 'This is also true of a patient who has missed nothing. Use “At least” and a number from 1.',
    es: 'Esto también se cumple si el paciente no ha fallado nunca. Use «Al menos» y un número a partir de 1.',
  },
  ruleCountOutOfRange: {
    en: 'Enter a whole number, from 1 to 90.',
    es: 'Escriba un número entero, de 1 a 90.',
  },
  ruleTaskAsNeeded: {
    en: 'The task that it watches is done as needed, so it is never missed.',
    es: 'La tarea que vigila se hace cuando se necesita, así que nunca queda sin hacer.',
  },
  ruleTakesNoRun: {
    en: 'Only a rule on a reading, a score or an answer can wait for several in a row.',
    es: 'Solo una regla sobre una medición, una puntuación o una respuesta puede esperar a varias seguidas.',
  },
  runOutOfRange: {
    en: 'Enter a whole number, from 1 to 10.',
    es: 'Escriba un número entero, de 1 a 10.',
  },
  ruleHoldsTarget: {
    en: 'A rule cannot hold a target of its own, since staff set one for each patient. Open the rule and save it again.',
    es: 'Una regla no puede llevar su propio objetivo, porque el equipo fija uno para cada paciente. Abra la regla y guárdela de nuevo.',
  },
  ruleBuiltIn: {
    en: 'This alert is built in, and cannot be part of a pathway.',
    es: 'Esta alerta viene incorporada y no puede formar parte de un programa.',
  },
};
