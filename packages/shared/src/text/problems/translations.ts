export const translationProblems = {
  translatedCaptionsUnreadable: {
    en: 'These captions cannot be read. Translate only the words, and leave each line of times as it is.',
    es: 'No se pueden leer estos subtítulos. Traduzca solo las palabras y deje como está cada línea de tiempos.',
  },
  fileIsWorkbook: {
    en: 'This looks like a spreadsheet’s own file. Open it, choose Save As and “CSV UTF-8”, and try again.',
    es: 'Parece un archivo propio de una hoja de cálculo. Ábralo, elija Guardar como y «CSV UTF-8», e inténtelo de nuevo.',
  },
  fileNotTranslations: {
    en: 'This is not a translation file. Choose a CSV file with the columns Key, Original and Translation, as shared from this screen.',
    es: 'No es un archivo de traducciones. Elija un CSV con las columnas Clave, Original y Traducción, como el que se comparte desde esta pantalla.',
  },
  fileHasNoTexts: {
    en: 'This file has its headings, but no texts under them.',
    es: 'Este archivo tiene los encabezados, pero ningún texto debajo.',
  },
  fileQuotesBroken: {
    en: 'This file is cut short, or a quotation mark in it is not closed. Save it again from the spreadsheet, or correct this row:',
    es: 'Este archivo está cortado o tiene unas comillas sin cerrar. Vuelva a guardarlo desde la hoja de cálculo, o corrija esta fila:',
  },
  fileColumnRepeated: {
    en: 'Two columns of this file have the same heading. Remove or rename one of them:',
    es: 'Dos columnas de este archivo tienen el mismo encabezado. Quite una o cámbiele el nombre:',
  },
  fileForOtherPathway: {
    en: 'This file is for another pathway. Open that one, or share this pathway’s own file.',
    es: 'Este archivo es de otro programa. Abra ese programa, o comparta el archivo de este.',
  },
  fileForOtherLanguage: {
    en: 'This file translates into the language that the pathway is now written in. Share a new file.',
    es: 'Este archivo traduce al idioma en el que ahora está escrito el programa. Comparta un archivo nuevo.',
  },
  cellSplit: {
    en: 'This row has more cells than there are headings. Put quotation marks around its translation.',
    es: 'Esta fila tiene más celdas que encabezados. Ponga su traducción entre comillas.',
  },
  cellConverted: {
    en: "The spreadsheet turned this into a date or a formula. Type it again, beginning with an apostrophe (').",
    es: "La hoja de cálculo lo convirtió en una fecha o una fórmula. Escríbalo de nuevo, empezando por un apóstrofo (').",
  },
  cellLostSymbols: {
    en: 'A symbol was lost when the file was saved. Save it as “CSV UTF-8”.',
    es: 'Se perdió un símbolo al guardar el archivo. Guárdelo como «CSV UTF-8».',
  },
};
