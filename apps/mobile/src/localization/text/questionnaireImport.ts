import { translated } from '../translated';

export const questionnaireImport = translated({
  en: {
    choose: 'Import a FHIR questionnaire',
    review: 'Review the import',
    which: 'Which questionnaire?',
    numbered: 'Questionnaire {{number}}',
    notSaved: 'Nothing is saved yet. Compare the questions and their points with the original.',
    nothingUsable: 'None of this file’s questions can be imported.',
    otherLanguage:
      'The file does not have every question in this pathway’s language. You can reword them after saving.',
    translations_one: '1 text comes with its translation.',
    translations_other: '{{count}} texts come with their translations.',
    total: 'Total score',
    addUp: 'Add up the ticked questions',
    addUpHint: 'Each of them must then be answered. A conversion table can be added after saving.',
    noTotal: 'No total',
    noTotalHint: 'You can set up scales after saving.',
    proposals: {
      formula:
        'The file adds up some questions, and those are proposed. Check them against the scoring guide.',
      alike:
        'The file has no formula that can be read, so the questions with the same answers are proposed. Check them against the scoring guide.',
      notPlainSum: 'The file’s score is not one plain sum, so no total is proposed.',
      incomplete:
        'The file’s total needs questions, points or conditions that could not be imported, so no total is proposed.',
      unclear:
        'The file does not say how it is scored, and its questions are not alike enough to propose a total.',
      noPoints: 'The imported answers have no points in the file. You can add points after saving.',
    },
    counted_zero: 'No question counts.',
    counted_one: '1 question counts.',
    counted_other: '{{count}} questions count.',
    range: 'The total runs from {{min, number}} to {{max, number}}.',
    confirmTotal: 'Confirm this total',
    withoutTotal: 'Continue with no total',
    tickAll: 'Tick all',
    tickNone: 'Untick all',
    leftOut: 'Left out ({{total}})',
    imported: 'Questions to import ({{total}})',
    worthNothing: 'no points',
    askedAfter: 'Asked only if question {{number}} is: {{answers}}',
    or: ' or ',
    atLeast: 'at least {{limit, number}}',
    atMost: 'at most {{limit, number}}',
    obstacles: {
      calculated: 'It is a total or another result, so the patient is not asked for it.',
      notAsked: 'It is hidden or read-only, so the patient does not answer it.',
      outsideChoices: 'Its answers are in a list that is not in this file.',
      otherType: 'Its answer is not a choice, a number or text.',
      unknownModifier: 'The file changes its meaning in a way that the app does not know.',
      outsideLimits: 'Its wording is missing or too long, or it does not have 2 to 30 answers.',
      loneInstruction:
        'It is an instruction that belongs to no imported question, or is shown only after certain answers.',
    },
    caveats: {
      noCondition:
        'Its condition could not be imported. Everyone is asked, and may skip it unless it counts.',
      widerCondition:
        'Only this part of its condition could be imported. More patients are asked, and may skip it unless it counts.',
      longIntroduction: 'Its introduction is too long, and is left out.',
      noOwnAnswer: 'The patient cannot add an answer of their own, though the file allows it.',
      askedOnce: 'It is asked once, though the file lets it repeat.',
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
    which: '¿Qué cuestionario?',
    numbered: 'Cuestionario {{number}}',
    notSaved: 'Aún no se ha guardado nada. Compare las preguntas y sus puntos con el original.',
    nothingUsable: 'No se puede importar ninguna pregunta de este archivo.',
    otherLanguage:
      'El archivo no trae todas las preguntas en el idioma de este programa. Puede reescribirlas después de guardar.',
    translations_one: '1 texto viene con su traducción.',
    translations_other: '{{count}} textos vienen con su traducción.',
    total: 'Puntuación total',
    addUp: 'Sumar las preguntas marcadas',
    addUpHint:
      'Todas ellas serán obligatorias. Puede añadir una tabla de conversión después de guardar.',
    noTotal: 'Sin total',
    noTotalHint: 'Puede definir escalas después de guardar.',
    proposals: {
      formula:
        'El archivo suma algunas preguntas, y se proponen esas. Compruébelas con la guía de puntuación.',
      alike:
        'El archivo no trae una fórmula legible, así que se proponen las preguntas con las mismas respuestas. Compruébelas con la guía de puntuación.',
      notPlainSum:
        'La puntuación del archivo no es una simple suma, así que no se propone un total.',
      incomplete:
        'El total del archivo necesita preguntas, puntos o condiciones que no se pudieron importar, así que no se propone un total.',
      unclear:
        'El archivo no dice cómo se puntúa, y sus preguntas no se parecen lo bastante para proponer un total.',
      noPoints:
        'Las respuestas importadas no tienen puntos en el archivo. Puede añadirlos después de guardar.',
    },
    counted_zero: 'No cuenta ninguna pregunta.',
    counted_one: 'Cuenta 1 pregunta.',
    counted_other: 'Cuentan {{count}} preguntas.',
    range: 'El total va de {{min, number}} a {{max, number}}.',
    confirmTotal: 'Confirmar este total',
    withoutTotal: 'Seguir sin total',
    tickAll: 'Marcar todas',
    tickNone: 'Desmarcar todas',
    leftOut: 'Queda fuera ({{total}})',
    imported: 'Preguntas que se importan ({{total}})',
    worthNothing: 'sin puntos',
    askedAfter: 'Solo se hace si la pregunta {{number}} es: {{answers}}',
    or: ' o ',
    atLeast: 'mínimo {{limit, number}}',
    atMost: 'máximo {{limit, number}}',
    obstacles: {
      calculated: 'Es un total u otro resultado, así que no se le pregunta al paciente.',
      notAsked: 'Está oculta o es de solo lectura, así que el paciente no la responde.',
      outsideChoices: 'Sus respuestas están en una lista que no viene en este archivo.',
      otherType: 'Su respuesta no es una opción, un número ni un texto.',
      unknownModifier: 'El archivo cambia su significado de un modo que la aplicación no conoce.',
      outsideLimits: 'Su texto falta o es demasiado largo, o no tiene de 2 a 30 respuestas.',
      loneInstruction:
        'Es una instrucción que no corresponde a ninguna pregunta importada, o que solo se muestra tras ciertas respuestas.',
    },
    caveats: {
      noCondition:
        'No se pudo importar su condición. Se hace a todos, y se puede omitir salvo que cuente.',
      widerCondition:
        'Solo se pudo importar esta parte de su condición. Se hace a más pacientes, y se puede omitir salvo que cuente.',
      longIntroduction: 'Su introducción es demasiado larga, y queda fuera.',
      noOwnAnswer: 'El paciente no puede añadir su propia respuesta, aunque el archivo lo permite.',
      askedOnce: 'Se hace una sola vez, aunque el archivo permite repetirla.',
    },
    pasteTable: 'Pegar la tabla entera',
    pastedTable: 'Tabla copiada',
    pasteHint:
      'Cada suma junto a su puntuación, o solo las {{total}} puntuaciones de las sumas de {{lowest}} a {{highest}}.',
    fillScores: 'Rellenar las puntuaciones',
  },
});
