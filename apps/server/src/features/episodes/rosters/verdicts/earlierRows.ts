import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { Translated } from '@mendalong/shared/text/language';
import { FIELD_LABELS } from '../rows/rowWords';
import { isSamePatient, nameKeyOf } from './identity';
import { listedBefore, repeatsRow, sharedWithRow } from './verdictWords';

interface Row {
  number: number;
  request: EnrolRequest;
}

const UNIQUE_FIELDS = ['email', 'phone', 'recordNumber'] as const;
type UniqueField = (typeof UNIQUE_FIELDS)[number];

/** The rows further up that may be enrolled, which a later row must not clash with. */
export class EarlierRows {
  private readonly byNameAndBirth = new Map<string, Row[]>();
  private readonly byUniqueValue = new Map<string, Row>();

  add(row: Row): void {
    this.byNameAndBirth.set(nameAndBirthOf(row.request), [...this.namesakesOf(row.request), row]);
    for (const field of UNIQUE_FIELDS) {
      if (row.request[field]) this.byUniqueValue.set(keyOf(field, row.request), row);
    }
  }

  clashesWith(request: EnrolRequest): Translated[] {
    const namesakes = this.namesakesOf(request);
    const repeated = namesakes.find(
      (row) => row.request.startDate === request.startDate && isSamePatient(row.request, request)
    );
    if (repeated) return [repeatsRow(repeated.number)];

    const shared = UNIQUE_FIELDS.flatMap((field) => {
      const row = this.byUniqueValue.get(keyOf(field, request));
      return row ? { field, row } : [];
    });
    // A second episode goes to the same account only if an address leads there.
    const isReturning = shared.some(
      ({ field, row }) => field !== 'recordNumber' && namesakes.includes(row)
    );
    return shared
      .filter(({ row }) => !(isReturning && namesakes.includes(row)))
      .map(({ field, row }) => sharedWithRow(FIELD_LABELS[field], row.number));
  }

  doubtsAbout(request: EnrolRequest): Translated[] {
    const [namesake] = this.namesakesOf(request);
    return namesake ? [listedBefore(namesake.number)] : [];
  }

  private namesakesOf(request: EnrolRequest): Row[] {
    return this.byNameAndBirth.get(nameAndBirthOf(request)) ?? [];
  }
}

function nameAndBirthOf(request: EnrolRequest): string {
  return `${request.dateOfBirth} ${nameKeyOf(request)}`;
}

function keyOf(field: UniqueField, request: EnrolRequest): string {
  return `${field} ${request[field]?.toUpperCase() ?? ''}`;
}
