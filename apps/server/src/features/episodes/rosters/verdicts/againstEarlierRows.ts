import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { Translated } from '@mendalong/shared/text/language';
import { FIELD_LABELS } from '../rows/rowWords';
import { hasSameName, isSamePatient } from './identity';
import { listedBefore, repeatsRow, sharedWithRow } from './verdictWords';

/** A row further up that may be enrolled. */
export interface EarlierRow {
  number: number;
  request: EnrolRequest;
}

const UNIQUE_FIELDS = ['email', 'phone', 'recordNumber'] as const;

export function clashesWith(request: EnrolRequest, earlierRows: EarlierRow[]): Translated[] {
  for (const { number, request: earlier } of earlierRows) {
    const shared = UNIQUE_FIELDS.filter(
      (field) => request[field] && request[field].toUpperCase() === earlier[field]?.toUpperCase()
    );
    const isNamesake = areNamesakes(request, earlier);
    if (isNamesake && isSamePatient(request, earlier) && request.startDate === earlier.startDate) {
      return [repeatsRow(number)];
    }
    // A second episode goes to the same account only if an address leads there.
    const isSecondEpisode = isNamesake && shared.some((field) => field !== 'recordNumber');
    if (shared.length > 0 && !isSecondEpisode) {
      return shared.map((field) => sharedWithRow(FIELD_LABELS[field], number));
    }
  }
  return [];
}

export function namesakesAmong(request: EnrolRequest, earlierRows: EarlierRow[]): Translated[] {
  const namesake = earlierRows.find((earlier) => areNamesakes(request, earlier.request));
  return namesake ? [listedBefore(namesake.number)] : [];
}

function areNamesakes(one: EnrolRequest, other: EnrolRequest): boolean {
  return one.dateOfBirth === other.dateOfBirth && hasSameName(one, other);
}
