import { MOST_ROSTER_COLUMNS, MOST_ROSTER_ROWS } from '@mendalong/shared/contracts/rosters';
import type { Translated } from '@mendalong/shared/text/language';
import type { Reason } from '#errors/refusal';

const unreadable = { status: 415, code: 'roster_unreadable' };
const tooLarge = { status: 413, code: 'roster_too_large' };
const unmatched = { status: 400, code: 'roster_columns' };

export const notARoster: Reason = {
  ...unreadable,
  en: 'That file is not a CSV or .xlsx file. Save the list as one of those.',
  es: 'Ese archivo no es CSV ni .xlsx. Guarde la lista en uno de esos formatos.',
};

export function otherFormat(extension: string): Reason {
  return {
    ...unreadable,
    en: `That is a .${extension} file. Save the list as CSV or .xlsx.`,
    es: `Ese es un archivo .${extension}. Guarde la lista como CSV o .xlsx.`,
  };
}

export const passwordProtected: Reason = {
  ...unreadable,
  en: 'That file is protected by a password. Save a copy without one.',
  es: 'Ese archivo está protegido con contraseña. Guarde una copia sin ella.',
};

export const damagedWorkbook: Reason = {
  ...unreadable,
  en: 'That .xlsx file cannot be read, and may be damaged. Open it and save it again.',
  es: 'Ese archivo .xlsx no se puede leer, y quizá esté dañado. Ábralo y guárdelo de nuevo.',
};

export function unclosedQuote(row: number): Reason {
  return {
    ...unreadable,
    en: `A quotation mark in row ${row} is not closed, so the rows cannot be told apart.`,
    es: `Hay unas comillas sin cerrar en la fila ${row}, y no se pueden separar las filas.`,
  };
}

export const noPatients: Reason = {
  ...unreadable,
  en: 'No patients were found in that file. Each needs a row with a name, a date of birth and an e-mail address or phone number.',
  es: 'No hay pacientes en ese archivo. Cada uno necesita una fila con nombre, fecha de nacimiento y correo o teléfono.',
};

export function severalLists(sheets: string[]): Reason {
  const names = sheets.slice(0, 5).join(', ');
  return {
    ...unreadable,
    en: `More than one sheet lists patients (${names}). Put them on one sheet, or save each as its own file.`,
    es: `Hay pacientes en más de una hoja (${names}). Póngalos en una sola, o guarde cada hoja en su propio archivo.`,
  };
}

export const tooManyRows: Reason = {
  ...tooLarge,
  en: `That file has more than ${MOST_ROSTER_ROWS.toLocaleString('en')} rows. Split it into smaller files.`,
  es: `Ese archivo tiene más de ${MOST_ROSTER_ROWS} filas. Divídalo en archivos más pequeños.`,
};

export const tooManyColumns: Reason = {
  ...tooLarge,
  en: `That file has more than ${MOST_ROSTER_COLUMNS} columns. Delete those that enrolling does not need.`,
  es: `Ese archivo tiene más de ${MOST_ROSTER_COLUMNS} columnas. Borre las que no hagan falta para inscribir.`,
};

export const tooMuchInside: Reason = {
  ...tooLarge,
  en: 'That file holds too much to read. Copy just the list into a new file.',
  es: 'Ese archivo contiene demasiados datos. Copie solo la lista en un archivo nuevo.',
};

export function columnMissing(label: Translated): Reason {
  return {
    ...unmatched,
    en: `Choose a column for “${label.en}”.`,
    es: `Elija una columna para «${label.es}».`,
  };
}

export const noStartDate: Reason = {
  ...unmatched,
  en: 'Choose a column for “Start date”, or give one date for the whole list, below the columns.',
  es: 'Elija una columna para «Fecha de inicio», o indique una fecha para toda la lista, debajo de las columnas.',
};

export function columnRepeated(label: Translated): Reason {
  return {
    ...unmatched,
    en: `Two columns are matched to “${label.en}”. Leave one out.`,
    es: `Hay dos columnas asignadas a «${label.es}». Omita una.`,
  };
}

export const columnNotInPathway: Reason = {
  ...unmatched,
  en: 'A column is matched to something that this pathway no longer asks. Choose the file again.',
  es: 'Hay una columna asignada a algo que este programa ya no pregunta. Elija el archivo de nuevo.',
};
