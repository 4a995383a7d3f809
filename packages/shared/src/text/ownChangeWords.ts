import type { Confirmation, ListedChange, ToldChange } from '../contracts/listedChanges';
import type { Decision } from '../contracts/ownChanges';
import type { DateSpan } from '../rules/patientTemplates';
import type { Language, Translated } from './language';
import type { Reader } from './reader';
import { describeTimes, describeTiming, type TimeReader } from './timingWords';

type ChangeReader = TimeReader & Pick<Reader, 'date' | 'withUnit'>;

type DecisionOf<Action extends Decision['action']> = Extract<Decision, { action: Action }>;

const en = {
  quoted: (text: string): string => `“${text}”`,
  removedTask: 'a task that has been removed',
  on: (date: string): string => `on ${date}`,
  from: (date: string): string => `from ${date}`,
  between: (first: string, last: string): string => `from ${first} to ${last}`,
  add: (task: string, dates: string): string => `Add ${task} ${dates}`,
  stop: (task: string, dates: string): string => `Stop ${task} ${dates}`,
  amend: (task: string, dates: string): string => `Change ${task} ${dates}`,
  redate: (task: string, dates: string): string => `New dates for ${task}: ${dates}`,
  instructions: (text: string): string => `Instructions: ${text}`,
  noInstructions: 'Its instructions are removed',
  times: (times: string): string => `Due ${times}`,
  anyTime: 'at any time of day',
  undo: (change: string): string => `This change no longer applies: ${change}`,
  yes: 'yes',
  no: 'no',
  unanswered: 'not answered',
  starts: (titles: string): string => `Now in the plan: ${titles}`,
  stops: (titles: string): string => `No longer in the plan: ${titles}`,
  noEffect: 'Plan reviewed, with no change',
  target: (label: string, amount: string): string => `Set the target ${label} to ${amount}`,
  noOwnTarget: (label: string): string => `Remove the personal target for ${label}`,
  newAppointment: (details: string): string => `New appointment: ${details}`,
  changedAppointment: (details: string): string => `Changed appointment: ${details}`,
  cancelledAppointment: (details: string): string => `Cancelled appointment: ${details}`,
  was: (when: string): string => `It was ${when}`,
  confirmed: (name: string, when: string): string => `Confirmed by ${name}, ${when}`,
  patient: 'the patient',
  carer: (name: string): string => `${name} (carer)`,
  formerCarer: 'a former carer',
  unconfirmed: 'Not confirmed by the patient',
};

const es: typeof en = {
  quoted: (text) => `«${text}»`,
  removedTask: 'una tarea que se ha quitado',
  on: (date) => `el ${date}`,
  from: (date) => `desde el ${date}`,
  between: (first, last) => `del ${first} al ${last}`,
  add: (task, dates) => `Añadir ${task} ${dates}`,
  stop: (task, dates) => `Suspender ${task} ${dates}`,
  amend: (task, dates) => `Cambiar ${task} ${dates}`,
  redate: (task, dates) => `Nuevas fechas de ${task}: ${dates}`,
  instructions: (text) => `Instrucciones: ${text}`,
  noInstructions: 'Se quitan sus instrucciones',
  times: (times) => `Toca ${times}`,
  anyTime: 'a cualquier hora del día',
  undo: (change) => `Este cambio queda sin efecto: ${change}`,
  yes: 'sí',
  no: 'no',
  unanswered: 'sin responder',
  starts: (titles) => `Entra en el plan: ${titles}`,
  stops: (titles) => `Sale del plan: ${titles}`,
  noEffect: 'Plan revisado, sin cambios',
  target: (label, amount) => `Fijar el objetivo ${label} en ${amount}`,
  noOwnTarget: (label) => `Quitar el objetivo personal de ${label}`,
  newAppointment: (details) => `Nueva cita: ${details}`,
  changedAppointment: (details) => `Cita modificada: ${details}`,
  cancelledAppointment: (details) => `Cita cancelada: ${details}`,
  was: (when) => `Antes era ${when}`,
  confirmed: (name, when) => `Confirmado por ${name}, ${when}`,
  patient: 'el paciente',
  carer: (name) => `${name} (cuidador)`,
  formerCarer: 'un antiguo cuidador',
  unconfirmed: 'Sin confirmar por el paciente',
};

const changeWords: Translated<typeof en> = { en, es };

/** For example: Stop “Water tablet” from Mar 3 to Mar 5. The last sentence has no full stop. */
export function describeChange(change: ToldChange, reader: ChangeReader): string {
  const words = changeWords[reader.language];
  const { decision, earlier, subject } = change;
  const task = subject ? words.quoted(subject) : words.removedTask;

  switch (decision.action) {
    case 'add_task':
      return sentences([
        words.add(task, describeDates(decision, reader)),
        describeTiming(decision, reader),
        decision.instructions && words.instructions(words.quoted(decision.instructions)),
      ]);
    case 'stop_task':
      return words.stop(task, describeDates(decision, reader));
    case 'amend_task':
      return sentences([
        words.amend(task, describeDates(decision, reader)),
        ...describeAmendments(decision, reader),
      ]);
    case 'redate_task':
      return words.redate(task, describeDates(decision, reader));
    case 'undo':
      return words.undo(earlier ? describeChange({ ...change, decision: earlier }, reader) : task);
    case 'answer_options':
      return describeAnswers(change, reader);
    case 'set_target': {
      const label = words.quoted(subject);
      if (decision.value === null) return words.noOwnTarget(label);
      return words.target(label, reader.withUnit(decision.field, decision.value));
    }
    case 'set_appointment':
      return describeBooking(decision, earlier, reader);
    case 'cancel_appointment':
      return words.cancelledAppointment(
        earlier?.action === 'set_appointment' ? describeAppointment(earlier, reader) : ''
      );
  }
}

/** One line for each person who confirmed the change, after one that says if the patient has not. */
export function describeConfirmations(
  { confirmations, isUnconfirmed }: ListedChange,
  { language, dateTime }: Pick<Reader, 'language' | 'dateTime'>
): string[] {
  const words = changeWords[language];
  const nameOf = ({ role, name }: Confirmation): string => {
    if (role === 'patient') return words.patient;
    return name === null ? words.formerCarer : words.carer(name);
  };
  return [
    ...(isUnconfirmed ? [words.unconfirmed] : []),
    ...confirmations.map((each) => words.confirmed(nameOf(each), dateTime(each.confirmedAt))),
  ];
}

export function describeAnswer(answer: boolean | null, language: Language): string {
  const words = changeWords[language];
  if (answer === null) return words.unanswered;
  return answer ? words.yes : words.no;
}

function describeDates({ from, until }: DateSpan, { language, date }: ChangeReader): string {
  const words = changeWords[language];
  if (until === null) return words.from(date(from));
  return from === until ? words.on(date(from)) : words.between(date(from), date(until));
}

function describeAmendments(
  { times, instructions }: DecisionOf<'amend_task'>,
  reader: ChangeReader
): string[] {
  const words = changeWords[reader.language];
  const parts: string[] = [];
  if (times) parts.push(words.times(times.length ? describeTimes(times, reader) : words.anyTime));
  if (instructions) parts.push(words.instructions(words.quoted(instructions)));
  if (instructions === '') parts.push(words.noInstructions);
  return parts;
}

function describeAnswers(
  { answers, starts, stops }: ToldChange,
  { language }: ChangeReader
): string {
  const words = changeWords[language];
  const quoteAll = (titles: string[]): string => titles.map(words.quoted).join(', ');
  const described = sentences([
    ...answers.map(
      ({ label, answer }) => `${words.quoted(label)}: ${describeAnswer(answer, language)}`
    ),
    starts.length > 0 ? words.starts(quoteAll(starts)) : '',
    stops.length > 0 ? words.stops(quoteAll(stops)) : '',
  ]);
  return described || words.noEffect;
}

function describeBooking(
  booked: DecisionOf<'set_appointment'>,
  earlier: Decision | null,
  reader: ChangeReader
): string {
  const words = changeWords[reader.language];
  const details = describeAppointment(booked, reader);
  if (earlier?.action !== 'set_appointment') return words.newAppointment(details);
  const hasMoved = earlier.date !== booked.date || earlier.time !== booked.time;
  return sentences([
    words.changedAppointment(details),
    hasMoved ? words.was(describeWhen(earlier, reader)) : '',
  ]);
}

function describeAppointment(booked: DecisionOf<'set_appointment'>, reader: ChangeReader): string {
  const title = changeWords[reader.language].quoted(booked.title);
  return [`${title} ${describeWhen(booked, reader)}`, booked.place].filter(Boolean).join(', ');
}

function describeWhen({ date, time }: DecisionOf<'set_appointment'>, reader: ChangeReader): string {
  const day = changeWords[reader.language].on(reader.date(date));
  return `${day} ${describeTimes([{ slot: 0, at: time }], reader)}`;
}

/** Leaves out the empty ones. A Spanish time such as "8:00 a. m." brings its own full stop. */
function sentences(parts: string[]): string {
  return parts
    .filter(Boolean)
    .reduce((text, part) => (text ? `${text.replace(/\.$/, '')}. ${part}` : part), '');
}
