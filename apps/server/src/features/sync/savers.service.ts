import {
  isOfKind,
  type RecordKind,
  type RecordOfKind,
  type SyncRecord,
} from '@mendalong/shared/contracts/sync';
import { isByPerson } from '@mendalong/shared/rules/measurementChanges';
import { timeMeasured } from '@mendalong/shared/rules/measurementLimits';
import { isReadMark } from '@mendalong/shared/rules/readMarks';
import { Injectable } from '@nestjs/common';
import type { Reason } from '#errors/refusal';
import { MarksService } from '#features/library/marks.service';
import { DevicesService } from '#features/readings/devices/devices.service';
import { MeasurementsService } from '#features/readings/measurements/measurements.service';
import { ReadingAlertsService } from '#features/readings/measurements/readingAlerts.service';
import type { Space } from '#features/spaces/space';
import { episodeEnded } from '#features/spaces/spaces.reasons';
import { saveEach, type SyncContext, type RefusedRecord } from '#features/spaces/syncedRecords';
import { AdviceService } from '#features/today/advice/advice.service';
import { ChangesService } from '#features/today/changes/changes.service';
import { ResponsesService } from '#features/today/responses/responses.service';
import { TasksService } from '#features/today/tasks/tasks.service';
import { TaskUsesService } from '#features/today/tasks/taskUses.service';
import { RepliesService } from '#features/updates/replies.service';
import { UpdatesService } from '#features/updates/updates.service';
import { recordsPastCap, type Held } from './caps';
import { noTaskPermission, tooManyEntries } from './sync.reasons';

/** A carer needs "can complete tasks" to send any other kind. */
const OPEN_TO_EVERY_CARER: RecordKind[] = [
  'advice_dismissal',
  'change_confirmation',
  'content_mark',
  'message',
  'reply',
  'update_read',
];

/** Hands each record to the domain that stores its kind. */
@Injectable()
export class SaversService {
  constructor(
    private readonly advice: AdviceService,
    private readonly changes: ChangesService,
    private readonly devices: DevicesService,
    private readonly marks: MarksService,
    private readonly measurements: MeasurementsService,
    private readonly readingAlerts: ReadingAlertsService,
    private readonly replies: RepliesService,
    private readonly responses: ResponsesService,
    private readonly tasks: TasksService,
    private readonly updates: UpdatesService,
    private readonly uses: TaskUsesService
  ) {}

  /** Takes only new records, in the phone's order and with corrected times. Returns those refused. */
  async save(context: SyncContext, records: SyncRecord[], held: Held): Promise<RefusedRecord[]> {
    const refused: RefusedRecord[] = [];
    const allowed: SyncRecord[] = [];
    for (const record of records) {
      const reason = whyNotAllowed(context.space, record);
      if (reason) refused.push({ clientId: record.clientId, reason });
      else allowed.push(record);
    }
    const pastCap = recordsPastCap(allowed, held);
    const fitting = allowed.filter((record) => !pastCap.has(record));

    // Messages go first, because a reply in the same batch may be to one of them.
    for (const kind of new Set<RecordKind>(['message', ...fitting.map((record) => record.kind)])) {
      refused.push(...(await this.saveKind(context, kind, fitting)));
    }
    return [...refused, ...(await this.refusePastCap(context, [...pastCap]))];
  }

  /** None of them is stored, but one that breaks a rule still raises its alert. */
  private async refusePastCap(
    context: SyncContext,
    records: SyncRecord[]
  ): Promise<RefusedRecord[]> {
    if (records.length === 0) return [];
    await this.measurements.judgeRefused(context, ofKind('measurement', records));
    await this.readingAlerts.reportRefused(context, ofKind('out_of_range', records));
    await this.responses.judgeRefused(context, ofKind('response', records));
    return records.map(({ clientId }) => ({ clientId, reason: tooManyEntries }));
  }

  private async saveKind(
    context: SyncContext,
    kind: RecordKind,
    records: SyncRecord[]
  ): Promise<RefusedRecord[]> {
    switch (kind) {
      case 'task':
      case 'task_note':
        return this.tasks.save(context, ofKind(kind, records));
      case 'task_use':
        return this.uses.save(context, ofKind(kind, records));
      case 'response':
        return this.responses.save(context, ofKind(kind, records));
      case 'advice_dismissal':
        return this.advice.saveDismissals(context, ofKind(kind, records));
      case 'change_confirmation':
        await this.changes.saveConfirmations(context, ofKind(kind, records));
        return [];
      case 'measurement':
        return this.measurements.save(context, ofKind(kind, records));
      case 'out_of_range':
        await this.readingAlerts.reportOutOfRange(context, ofKind(kind, records));
        return [];
      case 'device':
        return this.devices.save(context, ofKind(kind, records));
      case 'content_mark':
        return saveEach(ofKind(kind, records), (mark) => this.marks.save(context, mark));
      case 'message':
        return saveEach(ofKind(kind, records), (message) => this.replies.begin(context, message));
      case 'reply':
        return saveEach(ofKind(kind, records), (reply) => this.replies.save(context, reply));
      case 'update_read':
        return saveEach(ofKind(kind, records), (read) => this.updates.saveRead(context, read));
    }
  }
}

function ofKind<Kind extends RecordKind>(kind: Kind, records: SyncRecord[]): RecordOfKind<Kind>[] {
  return records.filter((record) => isOfKind(record, kind));
}

/** A discharged space can still be read, and an entry made before then counts, however late. */
function whyNotAllowed(space: Space, record: SyncRecord): Reason | null {
  if (!OPEN_TO_EVERY_CARER.includes(record.kind) && !space.canCompleteTasks) {
    return noTaskPermission;
  }
  if (isReadMark(record) || record.kind === 'advice_dismissal') return null;
  const isTooLate =
    space.dischargedAt !== null && timeMade(record) > Date.parse(space.dischargedAt);
  return isTooLate ? episodeEnded : null;
}

/** A watch or a cuff made its entry when it measured, however much later the phone collected it. */
function timeMade(record: SyncRecord): number {
  const changedMs = Date.parse(record.changedAt);
  if (record.kind !== 'measurement' || isByPerson(record)) return changedMs;
  return Math.min(changedMs, timeMeasured(record));
}
