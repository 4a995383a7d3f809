import type { RosterField } from '@mendalong/shared/contracts/rosters';
import { readingWords } from '@mendalong/shared/readings/readingWords';
import type { Unit } from '@mendalong/shared/readings/units';
import type { Translated } from '@mendalong/shared/text/language';
import { describeProblem } from '@mendalong/shared/text/problems';

export const FIELD_LABELS: Record<RosterField, Translated> = {
  name: { en: 'Name', es: 'Nombre' },
  firstName: { en: 'First name', es: 'Nombre de pila' },
  surname: { en: 'Surname', es: 'Apellidos' },
  dateOfBirth: { en: 'Date of birth', es: 'Fecha de nacimiento' },
  recordNumber: { en: 'Record number', es: 'Número de historia' },
  email: { en: 'E-mail', es: 'Correo' },
  phone: { en: 'Phone', es: 'Teléfono' },
  language: { en: 'Language', es: 'Idioma' },
  startDate: { en: 'Start date', es: 'Fecha de inicio' },
  startTime: { en: 'Procedure time', es: 'Hora del procedimiento' },
  assignee: { en: 'Assigned to', es: 'Asignado a' },
};

export const ADDRESS_LABEL: Translated = { en: 'E-mail or phone', es: 'Correo o teléfono' };

export const faults = {
  notADate: {
    en: 'Give a real date, with its day, month and year.',
    es: 'Indique una fecha real, con día, mes y año.',
  },
  otherOrder: {
    en: 'Its day and month are the other way round from the rest of the list.',
    es: 'Tiene el día y el mes al revés que el resto de la lista.',
  },
  unborn: { en: 'That is in the future.', es: 'Es una fecha futura.' },
  notATime: {
    en: 'Give a time such as 07:30 or 2:15 pm.',
    es: 'Indique una hora como 07:30 o 14:15.',
  },
  twoTimes: {
    en: 'The start date’s cell gives another time.',
    es: 'La celda de la fecha de inicio indica otra hora.',
  },
  shortenedNumber: {
    en: 'The spreadsheet has cut this number short. Format the column as text, and type it again.',
    es: 'La hoja de cálculo ha recortado este número. Dé formato de texto a la columna y escríbalo de nuevo.',
  },
  notYesOrNo: { en: 'Write yes or no, or leave it empty.', es: 'Escriba sí o no, o déjelo vacío.' },
  unknownLanguage: {
    en: 'Write English or Spanish, or leave it empty.',
    es: 'Escriba inglés o español, o déjelo vacío.',
  },
  unknownColleague: {
    en: 'No active member of staff has that name.',
    es: 'Nadie del personal en activo tiene ese nombre.',
  },
  severalColleagues: {
    en: 'That fits more than one member of staff.',
    es: 'Coincide con más de una persona del personal.',
  },
  onlyPhone: {
    en: 'Text messages are not set up here, so this patient needs an e-mail address.',
    es: 'Los mensajes de texto no están configurados, así que este paciente necesita un correo.',
  },
} satisfies Record<string, Translated>;

export const doubts = {
  atNight: {
    en: 'That is in the night. For the afternoon, add “pm”.',
    es: 'Es de madrugada. Si es por la tarde, añada «pm».',
  },
  maybeSwapped: {
    en: 'The spreadsheet took only some of this column for dates, and may have swapped this day and month.',
    es: 'La hoja de cálculo solo tomó como fechas parte de esta columna, y puede haber cambiado este día por el mes.',
  },
  spoiledLetters: {
    en: 'Some letters seem to have been spoiled when the file was saved.',
    es: 'Parece que algunas letras se estropearon al guardar el archivo.',
  },
} satisfies Record<string, Translated>;

export function aboutCell(label: Translated, cell: string, sentence: Translated): Translated {
  return {
    en: `${label.en}: “${cell}”. ${sentence.en}`,
    es: `${label.es}: «${cell}». ${sentence.es}`,
  };
}

export function missing(label: Translated): Translated {
  return { en: `${label.en} is missing.`, es: `Falta: ${label.es.toLowerCase()}.` };
}

export function unitNeeded(units: readonly Unit[]): Translated {
  return {
    en: `Give it in ${units.join(' or ')}, with the unit in the cell or in the column’s heading.`,
    es: `Indíquelo en ${units.map((unit) => readingWords.es.unit[unit]).join(' o ')}, con la unidad en la celda o en el encabezado.`,
  };
}

export function problemWords(problem: string): Translated {
  return { en: describeProblem(problem, 'en'), es: describeProblem(problem, 'es') };
}
