import type { Watch } from '@mendalong/shared/contracts/alertRules';
import type { AlertBreach } from '@mendalong/shared/contracts/alerts';
import { labelIn } from '@mendalong/shared/rules/choices';
import { mainFieldOf } from '@mendalong/shared/rules/measurementLimits';
import type { Paper } from '../paper/paper';
import { body, caption, strong, urgent, type Paragraph } from '../paper/styles';
import { drawTable } from '../paper/table';
import type { AlertOutline } from './summary.repository';
import type { Wording } from './wording';

export function writeAlerts(paper: Paper, wording: Wording, alerts: AlertOutline[]): void {
  const { alerts: words, none } = wording.words;
  drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    columns: [
      { label: words.raised, share: 14 },
      { label: words.severity, share: 10 },
      { label: words.cause, share: 40 },
      { label: words.handling, share: 36 },
    ],
    rows: alerts.map((alert) => {
      const severity = words.severities[alert.rule.severity];
      return [
        [body(wording.dateTime(alert.createdAt))],
        [alert.rule.severity === 'high' ? urgent(severity) : body(severity)],
        [body(conditionOf(alert, wording)), ...breachesOf(alert, wording).map(caption)],
        handlingOf(alert, wording),
      ];
    }),
  });
}

function conditionOf({ rule, subject, breaches }: AlertOutline, wording: Wording): string {
  const { watch, operator, threshold } = rule;
  const { field, type } = wording.readings;
  const words = wording.words.alerts;
  const comparison = `${words.operators[operator]} ${amountOf(watch, threshold, wording)}`;

  switch (watch.kind) {
    case 'score':
      return `${subject}: ${words.score} ${comparison}`;
    case 'answer':
      // The points of a choice mean nothing to a reader, who is given the choice in words.
      return breaches[0]?.valueLabel ? `“${subject}”` : `“${subject}”: ${comparison}`;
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

/** The latest few, and then all the choices or the whole range, so that the worst is never hidden. */
function breachesOf(alert: AlertOutline, wording: Wording): string[] {
  const { rule, breaches, breachCount, lowest, highest, labels } = alert;
  const words = wording.words.alerts;
  const lines = breaches.map((breach) => {
    const change = breach.entryChange ? words.entryChanges[breach.entryChange] : '';
    const value = valueOf(rule.watch, breach, wording);
    return `${words.value}: ${value} · ${wording.dateTime(breach.occurredAt)} ${change}`;
  });
  if (breachCount === breaches.length) return lines;
  if (rule.watch.kind === 'answer' && labels) {
    return [...lines, `${words.inAll(breachCount)}: ${labels}`];
  }
  if (lowest === null || highest === null) return [...lines, words.inAll(breachCount)];

  const range = [lowest, highest].map((value) => amountOf(rule.watch, value, wording)).join(' – ');
  return [...lines, `${words.inAll(breachCount)}: ${range}`];
}

function valueOf(watch: Watch, { value, valueLabel }: AlertBreach, wording: Wording): string {
  if (value === null) return wording.readings.meterSays[valueLabel === 'low' ? 'low' : 'high'];
  return valueLabel ? labelIn(wording.language, valueLabel) : amountOf(watch, value, wording);
}

function amountOf(watch: Watch, value: number, wording: Wording): string {
  if (watch.kind === 'score' || watch.kind === 'answer') return wording.number(value);
  if (watch.kind === 'adherence') return wording.percent(value);
  if (watch.kind === 'no_reading') return wording.words.alerts.days(value);

  const field = watch.kind === 'out_of_range' ? mainFieldOf(watch.type) : watch.field;
  return `${wording.number(wording.shown(field, value))} ${wording.unit(field)}`;
}

function handlingOf(alert: AlertOutline, wording: Wording): Paragraph[] {
  const words = wording.words.alerts;
  const state = words.states[alert.state];
  const cell = [alert.state === 'resolved' ? strong(state) : urgent(state)];
  if (alert.handledAt) {
    const name = alert.handledByName ?? words.formerStaff;
    cell.push(caption(`${name} · ${wording.dateTime(alert.handledAt)}`));
  }
  if (alert.note) cell.push(body(alert.note));
  if (alert.calledAt) cell.push(caption(`${words.called} · ${wording.dateTime(alert.calledAt)}`));
  return cell;
}
