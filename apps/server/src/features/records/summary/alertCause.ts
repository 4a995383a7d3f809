import type { AlertRule, Watch } from '@mendalong/shared/contracts/alertRules';
import type { Alert, AlertBreach } from '@mendalong/shared/contracts/alerts';
import { mainFieldOf } from '@mendalong/shared/readings/catalogue';
import {
  isAboutChoices,
  needsThresholdOnEachBreach,
  showsCurrentAdherence,
} from '@mendalong/shared/rules/alertRecord';
import { labelIn } from '@mendalong/shared/rules/choices';
import { watchesDayTotal } from '@mendalong/shared/rules/readings';
import { body, caption, type Paragraph } from '../paper/styles';
import type { Wording } from './wording';

/** A watch that measures all day can add hundreds of breaches to one alert. */
const MOST_BREACHES_LISTED = 5;

/** The rule that was broken, and the latest times that it was. */
export function causeOf(alert: Alert, wording: Wording): Paragraph[] {
  const { breaches, currentAdherencePct } = alert;
  const lines = breaches
    .slice(0, MOST_BREACHES_LISTED)
    .map((breach) => breachLine(alert, breach, wording));
  if (breaches.length > MOST_BREACHES_LISTED) lines.push(allBreachesLine(alert, wording));
  if (showsCurrentAdherence(alert)) {
    lines.push(`${wording.words.alerts.latestAdherence}: ${wording.percent(currentAdherencePct)}`);
  }

  const heading = needsThresholdOnEachBreach(alert)
    ? topicOf(alert, wording)
    : conditionOf(alert, wording);
  return [body(heading), ...lines.map(caption)];
}

function conditionOf(alert: Alert, wording: Wording): string {
  const { rule, subject } = alert;
  const { watch, threshold } = rule;
  const { field, type } = wording.readings;
  const words = wording.words.alerts;
  const comparison = comparisonOf(rule, wording);

  switch (watch.kind) {
    case 'score':
      return `${subject}: ${words.score} ${comparison}`;
    case 'answer':
      return isAboutChoices(alert) ? `“${subject}”` : `“${subject}”: ${comparison}`;
    case 'adherence':
      return `${words.adherence}: ${comparison}`;
    case 'reading':
      return `${field[watch.field]}: ${comparison}`;
    case 'rise':
      return `${field[watch.field]}: ${words.rise(comparison, words.days(watch.days))}`;
    case 'no_reading':
      return `${type[watch.type]}: ${words.noReading(words.days(threshold))}`;
    case 'out_of_range':
      return `${type[watch.type]}: ${words.outOfRange}`;
  }
}

/** What the rule watches, without its threshold. */
function topicOf({ rule: { watch }, subject }: Alert, wording: Wording): string {
  const { field, type } = wording.readings;
  const words = wording.words.alerts;

  switch (watch.kind) {
    case 'score':
    case 'answer':
      return `“${subject}”`;
    case 'adherence':
      return words.adherence;
    case 'reading':
      return field[watch.field];
    case 'rise':
      return `${field[watch.field]}: ${words.riseWithin(words.days(watch.days))}`;
    case 'no_reading':
      return `${type[watch.type]}: ${words.nothingLogged}`;
    case 'out_of_range':
      return type[watch.type];
  }
}

function breachLine(alert: Alert, breach: AlertBreach, wording: Wording): string {
  const { rule } = alert;
  const { threshold, entryChange } = breach;
  const words = wording.words.alerts;
  const parts = [`${words.value}: ${valueOf(rule.watch, breach, wording)}`];
  if (needsThresholdOnEachBreach(alert)) {
    parts.push(
      threshold === null ? words.noThreshold : comparisonOf({ ...rule, threshold }, wording)
    );
  }
  const change = entryChange ? words.entryChanges[entryChange] : '';
  return `${parts.join(' · ')} · ${timeOf(rule.watch, breach, wording)} ${change}`;
}

function timeOf(watch: Watch, { date, occurredAt }: AlertBreach, wording: Wording): string {
  if (date === null) return wording.dateTime(occurredAt);
  return watchesDayTotal(watch) ? wording.date(date) : wording.readingTime(date, occurredAt);
}

/** All the choices or the whole range, so that the worst is never hidden. */
function allBreachesLine(alert: Alert, wording: Wording): string {
  const { rule, breaches } = alert;
  const inAll = wording.words.alerts.inAll(breaches.length);
  const inWords = (breach: AlertBreach): string => valueOf(rule.watch, breach, wording);
  if (isAboutChoices(alert)) {
    return `${inAll}: ${[...new Set(breaches.map(inWords))].sort().join(' · ')}`;
  }

  const [lowest, ...higher] = breaches
    .filter(({ value }) => value !== null)
    .sort((first, second) => Number(first.value) - Number(second.value));
  return lowest ? `${inAll}: ${inWords(lowest)} – ${inWords(higher.at(-1) ?? lowest)}` : inAll;
}

function comparisonOf({ watch, operator, threshold }: AlertRule, wording: Wording): string {
  const { atLeast, operators } = wording.words.alerts;
  const relation = watch.kind === 'no_reading' ? atLeast : operators[operator];
  return `${relation} ${amountOf(watch, threshold, wording)}`;
}

function valueOf(watch: Watch, breach: AlertBreach, wording: Wording): string {
  const { value, valueLabel, pressure } = breach;
  if (value === null) return wording.readings.meterSays[valueLabel === 'low' ? 'low' : 'high'];
  if (valueLabel) return labelIn(wording.language, valueLabel);
  if (!pressure) return amountOf(watch, value, wording);

  const systolic = wording.shown('systolic', pressure.systolic);
  const diastolic = wording.shown('diastolic', pressure.diastolic);
  const both = `${systolic}/${diastolic} ${wording.unit('diastolic')}`;
  return watch.kind === 'rise' ? `${amountOf(watch, value, wording)} (${both})` : both;
}

function amountOf(watch: Watch, value: number, wording: Wording): string {
  if (watch.kind === 'score' || watch.kind === 'answer') return wording.number(value);
  if (watch.kind === 'adherence') return wording.percent(value);
  if (watch.kind === 'no_reading') return wording.words.alerts.days(value);

  const field = watch.kind === 'out_of_range' ? mainFieldOf(watch.type) : watch.field;
  return `${wording.number(wording.shown(field, value))} ${wording.unit(field)}`;
}
