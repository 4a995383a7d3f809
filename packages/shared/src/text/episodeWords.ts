import type { EpisodeEntry, StageSpan } from '../contracts/episodeHistory';
import { dischargeReasonNames } from './dischargeWords';
import type { Translated } from './language';
import type { Reader } from './reader';
import { describeTimes, type TimeReader } from './timingWords';

type DateReader = Pick<Reader, 'language' | 'date'>;

const en = {
  recordingBegan: 'Changes are recorded from this day on',
  enrolled: (date: string): string => `Enrolled, with a start date of ${date}`,
  enrolledFor: (date: string, name: string): string =>
    `Enrolled, with a start date of ${date}, and assigned to ${name}`,
  joined: (stage: string): string => `Joined the app, in “${stage}”`,
  entered: (stage: string): string => `Entered “${stage}”`,
  renamed: (from: string, to: string): string => `“${from}” was renamed “${to}”`,
  moved: (stage: string): string => `Moved to “${stage}”`,
  returned: (stage: string): string => `Returned to the schedule, in “${stage}”`,
  newStartDate: (from: string, to: string): string => `Start date changed from ${from} to ${to}`,
  timeSet: (time: string): string => `Procedure time set to ${time}`,
  timeChanged: (from: string, to: string): string => `Procedure time changed from ${from} to ${to}`,
  timeRemoved: (time: string): string => `Procedure time of ${time} removed`,
  planChanged: 'Plan changed for this patient',
  paused: 'Plan paused',
  pausedForDeletion: 'Plan paused by a deletion request',
  resumed: 'Plan resumed',
  handedOver: (name: string): string => `Handed over to ${name}`,
  formerStaff: 'a former member of staff',
  discharged: 'Discharged',
  dischargedFor: (reason: string): string => `Discharged: ${reason}`,
  reasonSet: (reason: string): string => `Discharge reason set to “${reason}”`,
  reasonRemoved: 'Discharge reason removed',
  readmitted: (date: string): string => `Readmitted to hospital on ${date}`,
  readmissionTakenBack: (date: string): string => `Readmission of ${date} taken back`,
  since: (date: string): string => `Since ${date}`,
  recordedFrom: (date: string): string =>
    `Changes are recorded from ${date}. Before that day, stages go by their planned dates.`,
};

const es: typeof en = {
  recordingBegan: 'Los cambios se registran a partir de este día',
  enrolled: (date) => `Inscripción, con fecha de inicio el ${date}`,
  enrolledFor: (date, name) => `Inscripción, con fecha de inicio el ${date}, a cargo de ${name}`,
  joined: (stage) => `Entró en la aplicación, en «${stage}»`,
  entered: (stage) => `Empezó «${stage}»`,
  renamed: (from, to) => `«${from}» pasó a llamarse «${to}»`,
  moved: (stage) => `Cambio de etapa a «${stage}»`,
  returned: (stage) => `Volvió al calendario, en «${stage}»`,
  newStartDate: (from, to) => `La fecha de inicio pasó del ${from} al ${to}`,
  timeSet: (time) => `Hora del procedimiento fijada: ${time}`,
  timeChanged: (from, to) => `La hora del procedimiento pasó de ${from} a ${to}`,
  timeRemoved: (time) => `Se quitó la hora del procedimiento (${time})`,
  planChanged: 'Plan modificado para este paciente',
  paused: 'Plan puesto en pausa',
  pausedForDeletion: 'Plan puesto en pausa por una solicitud de eliminación',
  resumed: 'Plan reanudado',
  handedOver: (name) => `Traspaso a ${name}`,
  formerStaff: 'un antiguo miembro del equipo',
  discharged: 'Recibió el alta',
  dischargedFor: (reason) => `Alta: ${reason}`,
  reasonSet: (reason) => `Motivo del alta fijado: «${reason}»`,
  reasonRemoved: 'Se quitó el motivo del alta',
  readmitted: (date) => `Reingresó en el hospital el ${date}`,
  readmissionTakenBack: (date) => `Se anuló el reingreso del ${date}`,
  since: (date) => `Desde el ${date}`,
  recordedFrom: (date) =>
    `Los cambios se registran desde el ${date}. Antes de ese día, las etapas siguen sus fechas previstas.`,
};

const episodeWords: Translated<typeof en> = { en, es };

export function describeEntry(
  { event, actorName, assigneeName }: EpisodeEntry,
  reader: DateReader & TimeReader
): string {
  const words = episodeWords[reader.language];
  const reasons = dischargeReasonNames[reader.language];
  switch (event.kind) {
    case 'recording_began':
      return words.recordingBegan;
    case 'enrolled': {
      const start = describeStart(event.startDate, event.startTime, reader);
      const isForColleague = assigneeName && actorName && assigneeName !== actorName;
      return isForColleague ? words.enrolledFor(start, assigneeName) : words.enrolled(start);
    }
    case 'joined':
      return words.joined(event.stage.name);
    case 'stage_entered':
      return words.entered(event.stage.name);
    case 'stage_renamed':
      return words.renamed(event.formerName, event.stage.name);
    case 'stage_moved':
      return words.moved(event.stage.name);
    case 'returned_to_schedule':
      return words.returned(event.stage.name);
    case 'start_date_changed':
      return words.newStartDate(
        describeStart(event.from, event.fromTime, reader),
        describeStart(event.to, event.toTime, reader)
      );
    case 'start_time_changed': {
      const [from = '', to = ''] = [event.fromTime, event.toTime].map(
        (time) => time && reader.clockTime(time)
      );
      if (from === '') return words.timeSet(to);
      return to === '' ? words.timeRemoved(from) : words.timeChanged(from, to);
    }
    case 'plan_changed':
      return words.planChanged;
    case 'paused':
      return event.isForDeletion ? words.pausedForDeletion : words.paused;
    case 'resumed':
      return words.resumed;
    case 'handed_over':
      return words.handedOver(assigneeName ?? words.formerStaff);
    case 'discharged':
      return event.reason ? words.dischargedFor(reasons[event.reason]) : words.discharged;
    case 'discharge_reason_changed':
      return event.reason ? words.reasonSet(reasons[event.reason]) : words.reasonRemoved;
    case 'readmitted':
      return words.readmitted(reader.date(event.admittedOn));
    case 'readmission_taken_back':
      return words.readmissionTakenBack(reader.date(event.admittedOn));
  }
}

/** "Mar 3", or "Mar 3 at 9:00 AM". */
export function describeStart(
  date: string,
  time: string | null | undefined,
  reader: DateReader & TimeReader
): string {
  if (!time) return reader.date(date);
  return `${reader.date(date)} ${describeTimes([{ slot: 0, at: time }], reader)}`;
}

export function describeSpan({ from, to }: StageSpan, { language, date }: DateReader): string {
  if (to === null) return episodeWords[language].since(date(from));
  return from === to ? date(from) : `${date(from)} – ${date(to)}`;
}

export function describeRecordedFrom(firstDate: string, { language, date }: DateReader): string {
  return episodeWords[language].recordedFrom(date(firstDate));
}
