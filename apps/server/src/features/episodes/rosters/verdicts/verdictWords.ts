import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import { daysBetween } from '@mendalong/shared/rules/calendar';
import { ageOn } from '@mendalong/shared/rules/unlikelyDates';
import type { Translated } from '@mendalong/shared/text/language';
import { alreadyEnrolled } from '#features/enrolments/enrolments.reasons';
import type { KnownEpisode, KnownPerson } from '../knownPeople.repository';

const ENGLISH_DATES = new Intl.DateTimeFormat('en', { dateStyle: 'long', timeZone: 'UTC' });
const SPANISH_DATES = new Intl.DateTimeFormat('es', { dateStyle: 'long', timeZone: 'UTC' });

function inWords(date: string): Translated {
  return { en: ENGLISH_DATES.format(new Date(date)), es: SPANISH_DATES.format(new Date(date)) };
}

export function enrolledBefore(episode: KnownEpisode, { startDate }: EnrolRequest): Translated {
  if (episode.isDischarged) {
    return {
      en: 'This patient was enrolled with that start date, and has been discharged.',
      es: 'Este paciente se inscribió con esa fecha de inicio, y ya tiene el alta.',
    };
  }
  if (episode.startDate === startDate) return alreadyEnrolled;
  const date = inWords(episode.startDate);
  return {
    en: `This patient is already on that pathway. Their start date was changed to ${date.en}.`,
    es: `Este paciente ya está en ese programa. Su fecha de inicio se cambió al ${date.es}.`,
  };
}

export function onPathwayAlready(startDate: string): Translated {
  const date = inWords(startDate);
  return {
    en: `This patient is already on that pathway, starting ${date.en}. This row would add a second episode.`,
    es: `Este paciente ya está en ese programa, con inicio el ${date.es}. Esta fila añadiría un segundo episodio.`,
  };
}

export function namesakeOnRecord({ name, recordNumber }: KnownPerson): Translated {
  const patient = recordNumber ? `${name} (${recordNumber})` : name;
  return {
    en: `${patient} is already on record with this date of birth. This row would make a separate patient.`,
    es: `${patient} ya consta con esta fecha de nacimiento. Esta fila crearía otro paciente.`,
  };
}

export function otherRecordNumber(recordNumber: string): Translated {
  return {
    en: `This patient’s record number is ${recordNumber}. This row would replace it.`,
    es: `El número de historia de este paciente es ${recordNumber}. Esta fila lo sustituiría.`,
  };
}

export function repeatsRow(row: number): Translated {
  return {
    en: `This repeats the patient in row ${row}.`,
    es: `Repite el paciente de la fila ${row}.`,
  };
}

export function listedBefore(row: number): Translated {
  return {
    en: `Row ${row} has the same name and date of birth.`,
    es: `La fila ${row} tiene el mismo nombre y la misma fecha de nacimiento.`,
  };
}

export function sharedWithRow(label: Translated, row: number): Translated {
  return {
    en: `${label.en} is the same as in row ${row}. Each patient needs their own.`,
    es: `${label.es}: coincide con la fila ${row}. Cada paciente necesita el suyo.`,
  };
}

export function unlikelyAge(dateOfBirth: string, today: string): Translated {
  const date = inWords(dateOfBirth);
  const age = ageOn(dateOfBirth, today);
  return {
    en: `A birth on ${date.en} gives an age of ${age}.`,
    es: `Con nacimiento el ${date.es}, su edad es ${age}.`,
  };
}

export function farStart(startDate: string, today: string): Translated {
  const date = inWords(startDate);
  const days = Math.abs(daysBetween(today, startDate));
  if (startDate < today) {
    return {
      en: `The start date, ${date.en}, was ${days} days ago.`,
      es: `La fecha de inicio, el ${date.es}, fue hace ${days} días.`,
    };
  }
  return {
    en: `The start date, ${date.en}, is ${days} days away.`,
    es: `Faltan ${days} días para la fecha de inicio, el ${date.es}.`,
  };
}
