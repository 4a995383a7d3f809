import type { AlertEvent } from '../contracts/alertHistory';
import type { AlertRule } from '../contracts/alertRules';
import type { Alert, AlertBreach, AlertGist } from '../contracts/alerts';
import { readingWords } from '../readings/readingWords';
import {
  firstSeen,
  isAboutChoices,
  needsThresholdOnEachBreach,
  timeBetween,
} from '../rules/alertRecord';
import { labelIn } from '../rules/choices';
import { readingAt } from '../rules/readingBreaches';
import { watchesDayTotal } from '../rules/readings';
import type { Translated } from './language';
import type { Reader } from './reader';
import { describeAmount, describeComparison, describeRule, describeTopic } from './ruleWords';

const en = {
  labels: {
    severity: { high: 'High', medium: 'Medium', low: 'Low' },
    latestAdherence: 'Latest',
    entryChange: { edited: 'Reading edited since', deleted: 'Reading deleted since' },
    partHistory: 'Any earlier steps were not recorded.',
  },
  up: (amount: string): string => `Up ${amount}`,
  down: (amount: string): string => `Down ${amount}`,
  aboveTarget: (by: string, target: string): string => `${by} above the target of ${target}`,
  belowTarget: (by: string, target: string): string => `${by} below the target of ${target}`,
  taskChanged: 'Ticked or undone since',
  totalChanged: 'Day’s total changed since',
  threshold: (comparison: string): string => `Threshold: ${comparison}`,
  noThreshold: 'Threshold not recorded',
  step: {
    acknowledged: (name: string): string => `Acknowledged by ${name}`,
    reopened: (): string => 'Reopened: the rule was broken again',
    resolved: (name: string): string => `Resolved by ${name}`,
    recovered: (): string => 'Closed by itself: adherence no longer broke the rule',
    noted: (name: string): string => `Note added by ${name}`,
    called: (name: string): string => `${name} answered “I have called”`,
  },
  formerStaff: 'a former member of staff',
  formerCarer: 'A former carer',
  firstSeen: (wait: string): string => `first seen, after ${wait}`,
};

const es: typeof en = {
  labels: {
    severity: { high: 'Alta', medium: 'Media', low: 'Baja' },
    latestAdherence: 'Último valor',
    entryChange: { edited: 'Medición editada después', deleted: 'Medición eliminada después' },
    partHistory: 'Si hubo pasos anteriores, no se registraron.',
  },
  up: (amount) => `Subió ${amount}`,
  down: (amount) => `Bajó ${amount}`,
  aboveTarget: (by, target) => `${by} por encima del objetivo de ${target}`,
  belowTarget: (by, target) => `${by} por debajo del objetivo de ${target}`,
  taskChanged: 'Marcada o deshecha después',
  totalChanged: 'El total del día cambió después',
  threshold: (comparison) => `Umbral: ${comparison}`,
  noThreshold: 'Umbral no registrado',
  step: {
    acknowledged: (name) => `Vista por ${name}`,
    reopened: () => 'Reabierta: la regla volvió a activarse',
    resolved: (name) => `Resuelta por ${name}`,
    recovered: () => 'Se cerró sola: la adherencia dejó de activar la regla',
    noted: (name) => `Nota añadida por ${name}`,
    called: (name) => `${name} respondió «Ya he llamado»`,
  },
  formerStaff: 'un antiguo miembro del equipo',
  formerCarer: 'Un antiguo cuidador',
  firstSeen: (wait) => `vista por primera vez, tras ${wait}`,
};

export const alertWords: Translated<typeof en> = { en, es };

export function describeAlert(alert: AlertGist, reader: Reader): string {
  return isAboutChoices(alert) || needsThresholdOnEachBreach(alert)
    ? describeTopic(alert, reader)
    : describeRule(alert, reader);
}

/** What broke the rule on one occasion. */
export function describeBreach({ watch }: AlertRule, breach: AlertBreach, reader: Reader): string {
  const { value, valueLabel, pressure, target } = breach;
  const { language, number, withUnit } = reader;
  const { meterSays } = readingWords[language];
  if (value === null) return valueLabel === 'low' ? meterSays.low : meterSays.high;
  if (valueLabel) return labelIn(language, valueLabel);

  const amount = describeAmount(watch, value, reader);
  const bothNumbers =
    pressure &&
    `${number(Math.round(pressure.systolic))}/${withUnit('diastolic', pressure.diastolic)}`;
  if (watch.kind === 'target' && typeof target === 'number') {
    const reading = readingAt(value, watch, target);
    const { aboveTarget, belowTarget } = alertWords[language];
    const fromTarget = (reading < target ? belowTarget : aboveTarget)(
      describeAmount(watch, Math.abs(value), reader),
      withUnit(watch.field, target)
    );
    return `${bothNumbers ?? withUnit(watch.field, reading)}, ${fromTarget}`;
  }
  if (watch.kind !== 'rise') return bothNumbers ?? amount;

  const change = alertWords[language][watch.direction ?? 'up'](amount);
  return bothNumbers ? `${change} (${bothNumbers})` : change;
}

/** What has happened since to the entries that a breach rests on. Null if nothing has. */
export function describeEntryChange(
  { watch }: AlertRule,
  { entryChange }: AlertBreach,
  reader: Reader
): string | null {
  const words = alertWords[reader.language];
  if (entryChange === null) return null;
  if (watch.kind === 'task') return words.taskChanged;
  if (watchesDayTotal(watch) && entryChange === 'edited') return words.totalChanged;
  return words.labels.entryChange[entryChange];
}

/** What the threshold was on that occasion. */
export function describeThreshold(rule: AlertRule, breach: AlertBreach, reader: Reader): string {
  const words = alertWords[reader.language];
  if (breach.threshold === null) return words.noThreshold;
  return words.threshold(describeComparison({ ...rule, threshold: breach.threshold }, reader));
}

export function describeBreachTime(rule: AlertRule, breach: AlertBreach, reader: Reader): string {
  const { date, occurredAt } = breach;
  if (date === null) return reader.dateTime(occurredAt);
  return watchesDayTotal(rule.watch) ? reader.date(date) : reader.readingTime(date, occurredAt);
}

export function describeStep({ kind, name }: AlertEvent, reader: Reader): string {
  const { step, formerCarer, formerStaff } = alertWords[reader.language];
  return step[kind](name ?? (kind === 'called' ? formerCarer : formerStaff));
}

export function describeStepTime(alert: Alert, event: AlertEvent, reader: Reader): string {
  const time = reader.dateTime(event.at);
  if (event !== firstSeen(alert)) return time;
  const wait = timeBetween(alert.createdAt, event.at);
  return `${time} · ${alertWords[reader.language].firstSeen(wait)}`;
}
