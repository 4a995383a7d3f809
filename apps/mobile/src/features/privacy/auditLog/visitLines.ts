import type { AuditDeed, AuditSubject } from '@mendalong/shared/contracts/audit';
import type { AuditActivity, AuditEntry, Visit } from '@mendalong/shared/contracts/auditLog';
import { HOUR_MS } from '@mendalong/shared/rules/calendar';

const LONGEST_GAP_IN_A_SPAN_MS = HOUR_MS / 4;

type Verb = AuditDeed | 'changed' | 'copied' | 'exported' | 'listed' | 'viewed' | 'viewedOrCopied';

interface TimeSpan {
  from: string;
  to: string;
}

export interface VisitLine {
  verb: Verb;
  subjects: AuditSubject[];
  spans: TimeSpan[];
}

export function visitsOf(entries: AuditEntry[]): Visit[] {
  const visits = new Map<number, Visit>();
  for (const entry of entries) {
    const activities = [...(visits.get(entry.visitId)?.activities ?? []), entry];
    visits.set(entry.visitId, { ...entry, id: entry.visitId, activities });
  }
  return [...visits.values()];
}

/** One line for each kind of thing that was done, in the order in which they were first done. */
export function linesOf(activities: AuditActivity[]): VisitLine[] {
  const inOrder = [...activities].sort((one, other) => one.id - other.id);
  return [...new Set(inOrder.map(verbOf))].map((verb) => {
    const alike = inOrder.filter((activity) => verbOf(activity) === verb);
    return {
      verb,
      subjects: [...new Set(alike.map(({ subject }) => subject))],
      spans: spansOf(alike.flatMap(({ times }) => times)),
    };
  });
}

function verbOf({ action, subject, deed, isAutomatic }: AuditActivity): Verb {
  if (deed) return deed;
  if (action === 'change') return 'changed';
  if (isAutomatic) return 'copied';
  if (subject === 'export') return 'exported';
  if (subject === 'worklist') return 'listed';
  return isAutomatic === null ? 'viewedOrCopied' : 'viewed';
}

function spansOf(times: string[]): TimeSpan[] {
  const spans: TimeSpan[] = [];
  for (const time of times.sort((one, other) => Date.parse(one) - Date.parse(other))) {
    const last = spans.at(-1);
    if (last && Date.parse(time) - Date.parse(last.to) <= LONGEST_GAP_IN_A_SPAN_MS) last.to = time;
    else spans.push({ from: time, to: time });
  }
  return spans;
}
