import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { AuditSubject } from '@mendalong/shared/contracts/audit';
import type { AuditEntry, RecordVisit } from '@mendalong/shared/contracts/auditLog';
import type { TileCounts } from '@mendalong/shared/contracts/dashboard';
import type { Dispatch } from '@mendalong/shared/contracts/dispatches';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { PatientRule } from '@mendalong/shared/contracts/thresholds';
import { typeWatched } from '@mendalong/shared/readings/readingsInUse';
import { isBuiltInLimit } from '@mendalong/shared/rules/builtInLimits';

// App 0.1.0 refuses a whole reply for one value that it does not know. Each function here takes such
// values out of one kind of reply, and a route names its function with `@ForFirstApp`.

const KNOWN_READINGS: MeasurementType[] = [
  'steps',
  'sleep',
  'heart_rate',
  'blood_pressure',
  'weight',
  'glucose',
];

/** Each newer part of a record, with the nearest one that the app knows. */
const NEAREST_SUBJECTS: Partial<Record<AuditSubject, AuditSubject>> = {
  contacts: 'enrolment',
  photos: 'replies',
  timeline: 'enrolment',
};

/** Neither changes a patient's plan, so that app may publish without listing them. */
const CHANGES_LEFT_OUT = ['keyMeasure', 'languages'];

export function withOnCallAsCover(page: Page<Alert>): Page<Alert> {
  const asCover = (call: Dispatch): Dispatch =>
    call.reason === 'on_call' ? { ...call, reason: 'cover' } : call;
  const items = page.items.map((alert) => ({ ...alert, calls: alert.calls.map(asCover) }));
  return { ...page, items };
}

export function withoutNewerTiles({ alerts, unanswered, invited, silent }: TileCounts): TileCounts {
  return { alerts, unanswered, invited, silent };
}

/** A limit that staff have moved stays, because hiding it would mislead. */
export function withoutNewerLimits(rules: PatientRule[]): PatientRule[] {
  return rules.filter(({ rule, ownThreshold }) => ownThreshold !== null || !isNewerLimit(rule));
}

export function withoutNewerChanges(draft: Draft): Draft {
  const changes = draft.changes.filter(
    ({ kind, rule }) => !CHANGES_LEFT_OUT.includes(kind) && !(rule && isNewerLimit(rule))
  );
  return { ...draft, changes };
}

export function entriesWithKnownSubjects(page: Page<AuditEntry>): Page<AuditEntry> {
  const items = page.items.map((entry) => ({ ...entry, subject: knownSubject(entry.subject) }));
  return { ...page, items };
}

export function visitsWithKnownSubjects(page: Page<RecordVisit>): Page<RecordVisit> {
  const items = page.items.map((visit) => ({
    ...visit,
    subjects: [...new Set(visit.subjects.map(knownSubject))],
  }));
  return { ...page, items };
}

function isNewerLimit(rule: AlertRule): boolean {
  return isBuiltInLimit(rule) && !KNOWN_READINGS.some((type) => type === typeWatched(rule.watch));
}

function knownSubject(subject: AuditSubject): AuditSubject {
  return NEAREST_SUBJECTS[subject] ?? subject;
}
