export const questionnaireImportProblems = {
  fileNotUtf8: {
    en: 'This file is not a FHIR questionnaire in UTF-8. If it opens in a text editor, choose Save As, set the encoding to UTF-8, and try again.',
    es: 'Este archivo no es un cuestionario FHIR en UTF-8. Si se abre en un editor de texto, elija Guardar como, con la codificación UTF-8, e inténtelo de nuevo.',
  },
  fileNotJson: {
    en: 'This file is not a questionnaire, or its JSON has a mistake in it. Choose a FHIR Questionnaire saved as JSON.',
    es: 'Este archivo no es un cuestionario, o su JSON tiene un error. Elija un Questionnaire de FHIR guardado como JSON.',
  },
  fileNotFhir: {
    en: 'This file is not a questionnaire. Choose a FHIR Questionnaire saved as JSON.',
    es: 'Este archivo no es un cuestionario. Elija un Questionnaire de FHIR guardado como JSON.',
  },
  fileOtherResource: {
    en: 'This file is not a questionnaire. It holds another kind of FHIR record:',
    es: 'Este archivo no es un cuestionario. Contiene otro tipo de registro FHIR:',
  },
  fileMalformed: {
    en: 'This questionnaire does not follow FHIR. Ask whoever made it to check this part:',
    es: 'Este cuestionario no sigue FHIR. Pida a quien lo creó que revise esta parte:',
  },
  fileHasNoQuestions: {
    en: 'This file’s questionnaire has no questions.',
    es: 'El cuestionario de este archivo no tiene preguntas.',
  },
  pastedTableDoesNotFit: {
    en: 'This does not give exactly one score for each sum. Check that it is the whole table for this questionnaire, with the sums on the left.',
    es: 'Esto no da exactamente una puntuación por cada suma. Compruebe que es la tabla entera de este cuestionario, con las sumas a la izquierda.',
  },
  pastedRowUnreadable: {
    en: 'A row may hold only numbers. Correct this one:',
    es: 'Una fila solo puede contener números. Corrija esta:',
  },
  pastedTableHasThirdColumn: {
    en: 'This table has a third column, so it is not clear which holds the scores. Paste only the sums and the scores. A third column may stay if its heading is “SE” or “Standard error”.',
    es: 'Esta tabla tiene una tercera columna, y no está claro cuál contiene las puntuaciones. Pegue solo las sumas y las puntuaciones. La tercera columna puede quedarse si su título es «EE» o «Error estándar».',
  },
  pastedTableAmbiguous: {
    en: 'The commas could separate columns or decimals. Put a space between each sum and its score.',
    es: 'Las comas podrían separar columnas o decimales. Ponga un espacio entre cada suma y su puntuación.',
  },
};
