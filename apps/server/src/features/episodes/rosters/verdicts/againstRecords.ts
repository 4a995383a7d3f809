import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { Translated } from '@mendalong/shared/text/language';
import { patientDied } from '#features/enrolments/enrolments.reasons';
import { emailTaken, phoneTaken } from '#features/people/users/users.reasons';
import { awaitingDeletion } from '#features/spaces/spaces.reasons';
import { isSamePerson } from '#features/episodes/enrolling/enrolments.service';
import type { KnownEpisode, KnownPerson } from '../knownPeople.repository';
import { problemWords } from '../rows/rowWords';
import { hasOtherRecordNumber, isSamePatient } from './identity';
import { namesakeOnRecord, onPathwayAlready, otherRecordNumber } from './verdictWords';

export interface Doubt {
  reason: Translated;
  /** The episode that the reason tells staff about. */
  enrolmentId?: string;
}

/** The episode that this row made before, even if it has since been corrected, moved or ended. */
export function episodeFromRow(
  request: EnrolRequest,
  known: KnownPerson[]
): KnownEpisode | undefined {
  const returning = returningPatient(request, known);
  return known
    .filter((person) => person === returning || isSamePatient(person, request))
    .flatMap(({ episodes }) => episodes)
    .filter(({ pathwayId }) => pathwayId === request.pathwayId)
    .find(({ startDate, earlierStartDates }) =>
      [startDate, ...earlierStartDates].includes(request.startDate)
    );
}

/** What enrolling would refuse. */
export function refusalsFor(request: EnrolRequest, known: KnownPerson[]): Translated[] {
  const returning = returningPatient(request, known);
  if (returning?.status === 'deleted') return [awaitingDeletion];
  if (returning?.hasDied) return [patientDied(returning.name)];

  const others = known.filter((person) => person !== returning);
  const refusals: Translated[] = [];
  if (others.some(({ email }) => email === request.email)) refusals.push(emailTaken);
  if (others.some(({ phone }) => phone === request.phone)) refusals.push(phoneTaken);
  const number = request.recordNumber?.toUpperCase();
  if (number && others.some(({ recordNumber }) => recordNumber?.toUpperCase() === number)) {
    refusals.push(problemWords('recordNumberTaken'));
  }
  return refusals;
}

/** Whom the enrolling form would ask about. */
export function doubtsFor(request: EnrolRequest, known: KnownPerson[]): Doubt[] {
  const returning = returningPatient(request, known);
  if (!returning) {
    return known
      .filter(({ isNamesake }) => isNamesake)
      .map((person) => ({
        reason: namesakeOnRecord(person),
        enrolmentId: person.episodes[0]?.enrolmentId,
      }));
  }

  const doubts: Doubt[] = returning.episodes
    .filter(({ pathwayId, isDischarged }) => pathwayId === request.pathwayId && !isDischarged)
    .map(({ enrolmentId, startDate }) => ({ reason: onPathwayAlready(startDate), enrolmentId }));
  if (returning.recordNumber && hasOtherRecordNumber(returning, request)) {
    doubts.push({
      reason: otherRecordNumber(returning.recordNumber),
      enrolmentId: returning.episodes[0]?.enrolmentId,
    });
  }
  return doubts;
}

/** A returning patient's record number is not replaced by the same one without its zeros. */
export function keepingZeros(request: EnrolRequest, known: KnownPerson[]): EnrolRequest {
  const returning = returningPatient(request, known);
  if (!returning?.recordNumber || hasOtherRecordNumber(returning, request)) return request;
  return { ...request, recordNumber: returning.recordNumber };
}

function returningPatient(request: EnrolRequest, known: KnownPerson[]): KnownPerson | undefined {
  return known.find(
    (person) =>
      (person.email === request.email || person.phone === request.phone) &&
      isSamePerson(person, request)
  );
}
