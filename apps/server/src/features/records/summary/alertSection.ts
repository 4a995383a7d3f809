import type { AlertEvent } from '@mendalong/shared/contracts/alertHistory';
import type { Alert } from '@mendalong/shared/contracts/alerts';
import { describeStep, describeStepTime } from '@mendalong/shared/text/alertWords';
import type { Paper } from '../paper/paper';
import { body, caption, strong, urgent, type Paragraph } from '../paper/styles';
import { drawTable } from '../paper/table';
import { causeOf } from './alertCause';
import type { Wording } from './wording';

export async function writeAlerts(paper: Paper, wording: Wording, alerts: Alert[]): Promise<void> {
  const { alerts: words, none } = wording.words;
  await drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    columns: [
      { label: words.raised, share: 14 },
      { label: words.severityColumn, share: 10 },
      { label: words.cause, share: 41 },
      { label: words.handling, share: 35 },
    ],
    rows: alerts.map((alert) => {
      const severity = words.severity[alert.rule.severity];
      return [
        [body(wording.dateTime(alert.createdAt))],
        [alert.rule.severity === 'high' ? urgent(severity) : body(severity)],
        causeOf(alert, wording),
        handlingOf(alert, wording),
      ];
    }),
  });
}

/** Staff write these notes for colleagues, so the patient's own copy leaves them out. */
export function withoutNotes(alert: Alert): Alert {
  const steps = alert.history.filter(({ kind }) => kind !== 'noted');
  return { ...alert, note: null, history: steps.map((step) => ({ ...step, note: null })) };
}

function handlingOf(alert: Alert, wording: Wording): Paragraph[] {
  const words = wording.words.alerts;
  const state = words.states[alert.state];
  const cell = [alert.state === 'resolved' ? strong(state) : urgent(state)];
  if (!alert.hasWholeHistory) cell.push(caption(words.partHistory));
  return [...cell, ...alert.history.flatMap((event) => stepOf(event, alert, wording))];
}

function stepOf(event: AlertEvent, alert: Alert, wording: Wording): Paragraph[] {
  const step = [
    body(describeStep(event, wording)),
    caption(describeStepTime(alert, event, wording)),
  ];
  return event.note === null ? step : [...step, body(`“${event.note}”`)];
}
