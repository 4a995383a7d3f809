import { translated } from '../translated';

export const questionnaireImport = translated({
  en: {
    choose: 'Import a FHIR questionnaire',
    review: 'Review the import',
    notSaved: 'Nothing is saved yet. Compare the questions and their points with the original.',
    nothingUsable: 'None of this file’s questions can be imported.',
    scored_zero: 'There will be no score, because no question has points for all its answers.',
    scored_one: 'The score will be the points of 1 question.',
    scored_other: 'The score will be the sum of the points of {{count}} questions.',
    range: 'It can run from {{lowest}} to {{highest}}.',
    tableLater: 'If the questionnaire has a conversion table, add it after saving.',
    leftOut: 'Left out ({{total}})',
    imported: 'Questions to import ({{total}})',
    points_one: '1 point',
    points_other: '{{count, number}} points',
    atLeast: 'at least {{limit, number}}',
    atMost: 'at most {{limit, number}}',
    proceed_one: 'Continue with 1 question',
    proceed_other: 'Continue with {{count}} questions',
    obstacles: {
      conditional:
        'It is asked only after certain answers. Here, every patient gets every question.',
      calculated:
        'The file works this out with a formula, which is not imported. Check that the score described above is what you need.',
      notAsked: 'It is hidden or read-only, so the patient does not answer it.',
      freeText: 'Its answer is free text.',
      outsideChoices: 'Its answers are in a list that is not in this file.',
      otherType: 'Its answer is not a choice or a number, but a date or an attachment, say.',
      unknownModifier: 'The file changes its meaning in a way that the app does not know.',
      outsideLimits: 'Its wording is missing or too long, or it does not have 2 to 30 answers.',
      loneInstruction: 'It is an instruction that belongs to no imported question.',
    },
    caveats: {
      noPoints: 'Not in the score: the file gives it no points.',
      somePoints: 'Not in the score: the file gives points for only some of its answers.',
      noOwnAnswer: 'The patient cannot add an answer of their own, as the file allows.',
      askedOnce: 'It is asked once, though the file lets it repeat.',
      madeRequired: 'Required here, because it counts towards the score.',
    },
    pasteTable: 'Paste the whole table',
    pastedTable: 'Copied table',
    pasteHint:
      'Each sum beside its score, or just the {{total}} scores for the sums from {{lowest}} to {{highest}}.',
    fillScores: 'Fill in the scores',
  },
  es: {
    choose: 'Importar un cuestionario FHIR',
    review: 'Revisar la importación',
    notSaved: 'Aún no se ha guardado nada. Compare las preguntas y sus puntos con el original.',
    nothingUsable: 'No se puede importar ninguna pregunta de este archivo.',
    scored_zero:
      'No habrá puntuación, porque ninguna pregunta tiene puntos en todas sus respuestas.',
    scored_one: 'La puntuación serán los puntos de 1 pregunta.',
    scored_other: 'La puntuación será la suma de los puntos de {{count}} preguntas.',
    range: 'Puede ir de {{lowest}} a {{highest}}.',
    tableLater: 'Si el cuestionario tiene una tabla de conversión, añádala después de guardar.',
    leftOut: 'Queda fuera ({{total}})',
    imported: 'Preguntas que se importan ({{total}})',
    points_one: '1 punto',
    points_other: '{{count, number}} puntos',
    atLeast: 'mínimo {{limit, number}}',
    atMost: 'máximo {{limit, number}}',
    proceed_one: 'Seguir con 1 pregunta',
    proceed_other: 'Seguir con {{count}} preguntas',
    obstacles: {
      conditional:
        'Solo se hace tras ciertas respuestas. Aquí, cada paciente recibe todas las preguntas.',
      calculated:
        'El archivo lo calcula con una fórmula, que no se importa. Compruebe que la puntuación descrita arriba es la que necesita.',
      notAsked: 'Está oculta o es de solo lectura, así que el paciente no la responde.',
      freeText: 'Su respuesta es texto libre.',
      outsideChoices: 'Sus respuestas están en una lista que no viene en este archivo.',
      otherType:
        'Su respuesta no es una opción ni un número, sino una fecha o un adjunto, por ejemplo.',
      unknownModifier: 'El archivo cambia su significado de un modo que la aplicación no conoce.',
      outsideLimits: 'Su texto falta o es demasiado largo, o no tiene de 2 a 30 respuestas.',
      loneInstruction: 'Es una instrucción que no corresponde a ninguna pregunta importada.',
    },
    caveats: {
      noPoints: 'No puntúa: el archivo no le da puntos.',
      somePoints: 'No puntúa: el archivo solo da puntos a algunas de sus respuestas.',
      noOwnAnswer: 'El paciente no puede añadir su propia respuesta, como permite el archivo.',
      askedOnce: 'Se hace una sola vez, aunque el archivo permite repetirla.',
      madeRequired: 'Aquí es obligatoria, porque cuenta para la puntuación.',
    },
    pasteTable: 'Pegar la tabla entera',
    pastedTable: 'Tabla copiada',
    pasteHint:
      'Cada suma junto a su puntuación, o solo las {{total}} puntuaciones de las sumas de {{lowest}} a {{highest}}.',
    fillScores: 'Rellenar las puntuaciones',
  },
});
