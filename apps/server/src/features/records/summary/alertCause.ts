import type { Alert, AlertBreach } from '@mendalong/shared/contracts/alerts';
import {
  isAboutChoices,
  needsThresholdOnEachBreach,
  showsCurrentAdherence,
} from '@mendalong/shared/rules/alertRecord';
import {
  describeAlert,
  describeBreach,
  describeBreachTime,
  describeEntryChange,
  describeThreshold,
} from '@mendalong/shared/text/alertWords';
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
  return [body(describeAlert(alert, wording)), ...lines.map(caption)];
}

function breachLine(alert: Alert, breach: AlertBreach, wording: Wording): string {
  const { rule } = alert;
  const words = wording.words.alerts;
  const parts = [`${words.value}: ${describeBreach(rule, breach, wording)}`];
  if (needsThresholdOnEachBreach(alert)) parts.push(describeThreshold(rule, breach, wording));
  parts.push(describeBreachTime(rule, breach, wording));
  const change = describeEntryChange(rule, breach, wording);
  if (change) parts.push(change);
  return parts.join(' · ');
}

/** All the choices or the whole range, so that the worst is never hidden. */
function allBreachesLine(alert: Alert, wording: Wording): string {
  const { rule, breaches } = alert;
  const inAll = wording.words.alerts.inAll(alert.breachCount);
  const inWords = (breach: AlertBreach): string => describeBreach(rule, breach, wording);
  if (isAboutChoices(alert)) {
    return `${inAll}: ${[...new Set(breaches.map(inWords))].sort().join(' · ')}`;
  }

  const [lowest, ...higher] = breaches
    .filter(({ value }) => value !== null)
    .sort((first, second) => Number(first.value) - Number(second.value));
  return lowest ? `${inAll}: ${inWords(lowest)} – ${inWords(higher.at(-1) ?? lowest)}` : inAll;
}
