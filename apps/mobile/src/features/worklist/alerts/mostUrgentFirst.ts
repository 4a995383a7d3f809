import type { Alert } from '@mendalong/shared/contracts/alerts';

const RANKS = { high: 0, medium: 1, low: 2 };

/** The unresolved alerts: the most severe, then the unacknowledged, then the longest wait. */
export function mostUrgentFirst(alerts: Alert[]): Alert[] {
  return alerts
    .filter(({ state }) => state !== 'resolved')
    .sort(
      (one, other) =>
        RANKS[one.rule.severity] - RANKS[other.rule.severity] ||
        Number(other.state === 'open') - Number(one.state === 'open') ||
        waitingSince(one) - waitingSince(other)
    );
}

function waitingSince({ history, createdAt }: Alert): number {
  const reopening = history.filter(({ kind }) => kind === 'reopened').at(-1);
  return Date.parse(reopening?.at ?? createdAt);
}
