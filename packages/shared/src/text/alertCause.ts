import type { AlertBreach } from '../contracts/alerts';
import type { UrgentAlert } from '../contracts/dashboard';
import { mainFieldOf } from '../readings/catalogue';
import { readingWords } from '../readings/readingWords';
import { describeAlert, describeBreach, describeEntryChange } from './alertWords';
import type { Reader } from './reader';
import { describeTopic, ruleWords } from './ruleWords';

export interface AlertCause {
  /** Such as "203/101 mmHg", "Up 5.3 lb" or "Pain 9". */
  headline: string;
  /** What the headline cannot be understood without: the question, or that the entry has changed. */
  details: string[];
}

/** An alert's latest breach in a few words, for a list that has no room for its rule. */
export function describeCause(alert: UrgentAlert, reader: Reader): AlertCause {
  const { rule, shortName, subject } = alert;
  const [breach] = alert.breaches;
  if (!breach) return { headline: describeAlert(alert, reader), details: [] };

  const question = rule.watch.kind === 'answer' && !shortName ? subject : null;
  const details = [question, describeEntryChange(rule, breach, reader)];
  return {
    headline: headlineOf(alert, breach, reader),
    details: details.filter((detail) => detail !== null),
  };
}

function headlineOf(alert: UrgentAlert, breach: AlertBreach, reader: Reader): string {
  const { rule, subject, shortName } = alert;
  const { watch } = rule;
  const figure = describeBreach(rule, breach, reader);
  const { field } = readingWords[reader.language];

  switch (watch.kind) {
    case 'answer':
      return shortName ? `${shortName} ${figure}` : figure;
    case 'score':
      return `${subject}: ${figure}`;
    case 'reading':
    case 'rise':
    case 'target':
      // A blood pressure and a weight are known by their units.
      if (breach.pressure || watch.field === mainFieldOf('weight')) return figure;
      return `${field[watch.field]}: ${figure}`;
    case 'out_of_range':
      return `${describeTopic(alert, reader)}: ${figure}`;
    case 'task':
      return `${describeTopic(alert, reader)} ${figure}`;
    case 'unanswered':
    case 'no_reading':
      return ruleWords[reader.language].lasting(describeTopic(alert, reader), figure);
    case 'adherence':
      // The row gives the present figure already.
      return describeAlert(alert, reader);
  }
}
