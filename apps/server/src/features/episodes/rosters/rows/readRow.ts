import { enrolRequestSchema, type EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { Channel } from '@mendalong/shared/contracts/invites';
import {
  rosterFieldSchema,
  type Roster,
  type RosterField,
  type RosterPreviewRequest,
} from '@mendalong/shared/contracts/rosters';
import { givenNameFirst } from '@mendalong/shared/rules/names';
import type { Translated } from '@mendalong/shared/text/language';
import type { RosterSetting } from '../rosterSetting.service';
import {
  readAssignee,
  readEmail,
  readInOrder,
  readLanguage,
  readPhone,
  readRecordNumber,
  readYesOrNo,
  type Read,
} from './cells';
import { cellOf, type MatchedColumns } from './columns';
import { isSwappable, readDateOf, type DateField, type SettledDates } from './dateOrder';
import {
  aboutCell,
  ADDRESS_LABEL,
  doubts,
  faults,
  FIELD_LABELS,
  missing,
  problemWords,
} from './rowWords';
import { readTarget } from './targets';
import { readTime } from './times';

interface Context extends RosterSetting {
  roster: RosterPreviewRequest;
  columns: MatchedColumns;
  dates: SettledDates;
}

export interface ReadRow {
  number: number;
  name: string;
  /** Null if there is any fault. */
  request: EnrolRequest | null;
  faults: Translated[];
  doubts: Translated[];
}

/** A list's "2:30" is more often the afternoon than the night. */
const EARLIEST_LIKELY_TIME = '05:00';

export function readRow(row: Roster['rows'][number], context: Context): ReadRow {
  return { number: row.number, ...new RowReader(row.cells, context).read() };
}

/** Reads every cell, so that staff learn all of a row's faults at once. */
class RowReader {
  private readonly faults: Translated[] = [];
  private readonly doubts: Translated[] = [];

  constructor(
    private readonly cells: string[],
    private readonly context: Context
  ) {}

  read(): Omit<ReadRow, 'number'> {
    const { roster, colleagues } = this.context;
    const fields = {
      pathwayId: roster.pathwayId,
      name: this.name(),
      dateOfBirth: this.dateOfBirth(),
      recordNumber: this.field('recordNumber', readRecordNumber),
      ...this.addresses(),
      language: this.field('language', readLanguage),
      startDate: this.date('startDate', roster.startDate),
      startTime: this.startTime(),
      assigneeId:
        this.field('assignee', (cell) => readAssignee(cell, colleagues)) ?? roster.assigneeId,
      ...this.optionsAndTargets(),
    };
    const request = this.faults.length === 0 ? this.byContract(fields) : null;
    return { name: fields.name, request, faults: this.faults, doubts: this.doubts };
  }

  private name(): string {
    const [whole, first, surname] = [
      this.cell('name'),
      this.cell('firstName'),
      this.cell('surname'),
    ];
    const parts = first && surname ? [first, surname] : [first, givenNameFirst(whole), surname];
    const name = parts.filter(Boolean).join(' ');
    if (name === '') this.faults.push(missing(FIELD_LABELS.name));
    else if (/\ufffd|\p{L}\?|\?\p{L}|Ã[\u0080-\u00bf]/u.test(name)) {
      this.doubt('name', name, doubts.spoiledLetters);
    }
    return name;
  }

  private dateOfBirth(): string | undefined {
    const date = this.date('dateOfBirth');
    if (date && date > this.context.today) this.fault('dateOfBirth', faults.unborn);
    return date;
  }

  private date(field: DateField, fallback?: string): string | undefined {
    const { today, dates } = this.context;
    const cell = this.cell(field);
    if (cell === '' && !fallback) this.faults.push(missing(FIELD_LABELS[field]));
    if (dates.halfConverted.includes(field) && isSwappable(cell)) {
      this.doubt(field, cell, doubts.maybeSwapped);
    }
    return (
      this.field(field, () => readInOrder(readDateOf(field, cell, today), dates.order)) ?? fallback
    );
  }

  private startTime(): string | undefined {
    const timeIn = (cell: string): string | null =>
      readDateOf('startDate', cell, this.context.today).time;
    const withDate = timeIn(this.cell('startDate')) ?? undefined;
    const own = this.field('startTime', (cell): Read<string> => {
      const value = readTime(cell) ?? timeIn(cell);
      if (!value) return { fault: faults.notATime };
      return withDate && withDate !== value ? { fault: faults.twoTimes } : { value };
    });
    const time = own ?? withDate;
    if (time && time < EARLIEST_LIKELY_TIME) this.doubt('startTime', time, doubts.atNight);
    return time;
  }

  private addresses(): { email?: string; phone?: string; channel: Channel } {
    const { roster, country, offersSms } = this.context;
    const email = this.field('email', readEmail);
    const phone = this.field('phone', (cell) => readPhone(cell, country));
    if (this.cell('email') === '') {
      if (this.cell('phone') === '') this.faults.push(missing(ADDRESS_LABEL));
      else if (!offersSms) this.faults.push(faults.onlyPhone);
      return { phone, channel: 'sms' };
    }
    return { email, phone, channel: phone && offersSms ? roster.channel : 'email' };
  }

  private optionsAndTargets(): Pick<EnrolRequest, 'options' | 'targets'> {
    const options: EnrolRequest['options'] = {};
    const targets: EnrolRequest['targets'] = {};
    for (const { column, index, heading, label } of this.context.columns) {
      const cell = this.cells[index]?.trim() ?? '';
      if (column.kind === 'option') {
        const answer = this.take(label, cell, readYesOrNo);
        if (answer !== undefined) options[column.optionId] = answer;
      }
      if (column.kind === 'target') {
        const value = this.take(label, cell, () => readTarget(cell, heading, column.field));
        if (value !== undefined) targets[column.field] = value;
      }
    }
    return { options, targets };
  }

  private byContract(fields: object): EnrolRequest | null {
    const { data, error } = enrolRequestSchema.safeParse(fields);
    for (const { path, message } of error?.issues ?? []) {
      this.fault(rosterFieldSchema.catch('name').parse(path[0]), problemWords(message));
    }
    return data ?? null;
  }

  private cell(field: RosterField): string {
    return cellOf(field, this.cells, this.context.columns);
  }

  private field<Value>(field: RosterField, read: (cell: string) => Read<Value>): Value | undefined {
    return this.take(FIELD_LABELS[field], this.cell(field), read);
  }

  /** Gives nothing for an empty cell, or for one with a fault, which it notes. */
  private take<Value>(
    label: Translated,
    cell: string,
    read: (cell: string) => Read<Value>
  ): Value | undefined {
    if (cell === '') return undefined;
    const result = read(cell);
    if ('value' in result) return result.value;
    this.faults.push(aboutCell(label, cell, result.fault));
    return undefined;
  }

  private fault(field: RosterField, sentence: Translated): void {
    this.faults.push(aboutCell(FIELD_LABELS[field], this.cell(field), sentence));
  }

  private doubt(field: RosterField, shown: string, sentence: Translated): void {
    this.doubts.push(aboutCell(FIELD_LABELS[field], shown, sentence));
  }
}
