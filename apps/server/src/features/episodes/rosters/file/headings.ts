import { rosterFieldSchema, type RosterField } from '@mendalong/shared/contracts/rosters';
import { plainWordsOf } from '@mendalong/shared/rules/search';

/** Where two columns fit one field, the heading that comes first here is proposed. */
const HEADINGS: Record<RosterField, string> = {
  name: 'full name, nombre completo, nombre y apellidos, apellidos y nombre, surname first name, last name first name, name, nombre, patient, paciente',
  firstName:
    'first name, first names, given name, given names, forename, forenames, first, nombres, nombre de pila, primer nombre',
  surname:
    'surname, last name, family name, last, apellidos, apellido, primer apellido, 1er apellido, 1º apellido, apellido 1, apellido paterno, segundo apellido, 2º apellido, 2do apellido, 2 apellido, apellido 2, apellido materno',
  dateOfBirth:
    'date of birth, dateofbirth, dob, birth date, birthday, born, birth, fecha de nacimiento, fechadenacimiento, nacimiento, f nacimiento, fecha nac, f nac',
  recordNumber:
    'record number, medical record number, mrn, hospital number, hosp number, chart number, patient number, patient id, nhs number, número de historia, número de historia clínica, nhc, número de expediente',
  email: 'e-mail, e-mail address, mail, correo electrónico, correo, dirección de correo',
  phone:
    'mobile, mobile phone, cell, cell phone, móvil, teléfono móvil, celular, teléfono celular, phone, telephone, tel, contact number, teléfono, tfno, tlf',
  language: 'language, preferred language, lang, idioma, idioma preferido, lengua',
  startDate:
    'start date, start, procedure date, date of procedure, surgery date, date of surgery, operation date, date of operation, op date, date of op, dos, theatre date, fecha de inicio, inicio, fecha de cirugía, fecha de intervención, fecha iq, fecha de operación, fecha del procedimiento, date and time, date time, fecha y hora, date, fecha',
  startTime:
    'procedure time, time of procedure, surgery time, time of surgery, operation time, op time, start time, hora del procedimiento, hora de cirugía, hora de intervención, hora de inicio, time, hora',
  assignee:
    'assignee, assigned to, assigned nurse, named nurse, nurse, key worker, coordinator, asignado a, asignada a, responsable, enfermera, enfermero',
};

/** Words that a heading means the same without. */
const FILLERS = new Set(
  'patient patients paciente pt number no num numero n of the a an has is takes target de del la el un una tiene es toma objetivo'.split(
    ' '
  )
);

const BRACKETED = /\p{Open_Punctuation}.*?\p{Close_Punctuation}/gu;

interface NamedField {
  field: RosterField;
  /** Lower is better. */
  rank: number;
}

const FIELDS_BY_KEY = new Map(
  rosterFieldSchema.options.flatMap((field) =>
    HEADINGS[field]
      .split(', ')
      .map((heading, rank): [string, NamedField] => [headingKey(heading), { field, rank }])
  )
);

/** The same for "Patient's e-mail (home)", "EMAIL" and "Ｅｍａｉｌ（home）". */
export function headingKey(heading: string): string {
  const words = plainWordsOf(heading.normalize('NFKC').replace(BRACKETED, ' ').replace(/°/g, ' '));
  const telling = words.filter((word) => !FILLERS.has(word));
  return (telling.length > 0 ? telling : words).join('');
}

/** The whole heading must fit, so that "Next of kin phone" is not taken for the patient's. */
export function fieldNamedBy(heading: string): NamedField | undefined {
  const key = headingKey(heading);
  return FIELDS_BY_KEY.get(key) ?? FIELDS_BY_KEY.get(key.replace(/^patient|(number|no)$/g, ''));
}
