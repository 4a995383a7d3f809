import type { AlertEvent } from '../contracts/alertHistory';
import type { AlertRule } from '../contracts/alertRules';
import type { Alert, AlertGist } from '../contracts/alerts';
import { isBreachedBy } from './breaches';
import { MINUTE_MS } from './calendar';

/** Such an alert is described by the chosen answers, because their points mean nothing to a reader. */
export function isAboutChoices({ rule, breaches }: AlertGist): boolean {
  return rule.watch.kind === 'answer' && Boolean(rule.optionIds ?? breaches[0]?.valueLabel);
}

/** Adherence goes on changing after it has raised an alert. */
export function showsCurrentAdherence({ rule, state }: AlertGist): boolean {
  return rule.watch.kind === 'adherence' && state !== 'resolved';
}

/**
 * Whether the alert's threshold fails to fit one of the figures shown under it, as after a change of
 * threshold. The heading then leaves it out, and each breach states its own.
 */
export function needsThresholdOnEachBreach(alert: AlertGist): boolean {
  const { rule, breaches, currentAdherencePct } = alert;
  if (isAboutChoices(alert) || rule.watch.kind === 'out_of_range') return false;
  if (showsCurrentAdherence(alert) && !isTrueOf(rule, currentAdherencePct)) return true;
  return breaches.some(({ threshold, value }) =>
    threshold === null ? !isTrueOf(rule, value) : threshold !== rule.threshold
  );
}

function isTrueOf(rule: AlertRule, value: number | null): boolean {
  if (value === null) return false;
  return rule.watch.kind === 'no_reading' ? value >= rule.threshold : isBreachedBy(rule, value);
}

/** The first step that staff took. Undefined if an earlier one may have gone unrecorded. */
export function firstSeen({ history, hasWholeHistory }: Alert): AlertEvent | undefined {
  if (!hasWholeHistory) return undefined;
  return history.find(({ kind }) => ['acknowledged', 'resolved', 'noted'].includes(kind));
}

/** "23 min", "18 h 5 min" or "3 d 4 h". English and Spanish have the same symbols. */
export function timeBetween(from: string, to: string): string {
  const minutes = Math.round((Date.parse(to) - Date.parse(from)) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return '<1 min';
  if (hours < 1) return `${minutes} min`;
  if (hours < 24) return `${hours} h ${minutes % 60} min`;
  return `${Math.floor(hours / 24)} d ${hours % 24} h`;
}
