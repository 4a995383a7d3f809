import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { PreviewedRow } from '@mendalong/shared/contracts/rosters';
import { isUnlikelyBirthDate, isUnlikelyStartDate } from '@mendalong/shared/rules/unlikelyDates';
import type { Translated } from '@mendalong/shared/text/language';
import type { KnownPeople } from '../knownPeople.repository';
import type { ReadRow } from '../rows/readRow';
import { doubtsFor, episodeFromRow, keepingZeros, refusalsFor } from './againstRecords';
import { EarlierRows } from './earlierRows';
import { enrolledBefore, farStart, unlikelyAge } from './verdictWords';

interface JudgedRow extends Omit<PreviewedRow, 'reasons'> {
  reasons: Translated[];
  /** The episodes that the reasons tell staff about, for the audit log. */
  revealedIds: string[];
}

export function judgeRows(rows: ReadRow[], known: KnownPeople, today: string): JudgedRow[] {
  const earlierRows = new EarlierRows();
  return rows.map((row) => {
    const judged = judgeRow(row, known, earlierRows, today);
    if (judged.request) earlierRows.add({ number: row.number, request: judged.request });
    return judged;
  });
}

function judgeRow(
  row: ReadRow,
  known: KnownPeople,
  earlierRows: EarlierRows,
  today: string
): JudgedRow {
  const { number, name, request } = row;
  const leftOut = { number, name, request: null, revealedIds: [] };
  if (!request) return { ...leftOut, verdict: 'refused', reasons: row.faults };

  const people = known.get(request) ?? [];
  const episode = episodeFromRow(request, people);
  if (episode) {
    const reasons = [enrolledBefore(episode, request)];
    return { ...leftOut, verdict: 'already_enrolled', reasons, revealedIds: [episode.enrolmentId] };
  }

  const refusals = [...refusalsFor(request, people), ...earlierRows.clashesWith(request)];
  if (refusals.length > 0) return { ...leftOut, verdict: 'refused', reasons: refusals };

  const onRecord = doubtsFor(request, people);
  const reasons = [
    ...row.doubts,
    ...unlikelyDatesIn(request, today),
    ...onRecord.map(({ reason }) => reason),
    ...earlierRows.doubtsAbout(request),
  ];
  return {
    number,
    name,
    verdict: reasons.length > 0 ? 'doubtful' : 'ready',
    reasons,
    request: keepingZeros(request, people),
    revealedIds: onRecord.flatMap(({ enrolmentId }) => enrolmentId ?? []),
  };
}

function unlikelyDatesIn({ dateOfBirth, startDate }: EnrolRequest, today: string): Translated[] {
  const reasons: Translated[] = [];
  if (isUnlikelyBirthDate(dateOfBirth, 'patient', today)) {
    reasons.push(unlikelyAge(dateOfBirth, today));
  }
  if (isUnlikelyStartDate(startDate, today)) reasons.push(farStart(startDate, today));
  return reasons;
}
