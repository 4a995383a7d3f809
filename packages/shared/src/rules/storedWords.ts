import type { AlertRule, Watch } from '../contracts/alertRules';
import type { AlertGist } from '../contracts/alerts';
import type { DatedEvent, EpisodeEvent } from '../contracts/episodeHistory';
import type { OwnChange } from '../contracts/ownChanges';
import type { Stage } from '../contracts/pathways';
import { CHOICE_SEPARATOR } from './choices';
import type { Phrasebook } from './phrasebook';
import { SCALE_SEPARATOR } from './scoring';

// Each function takes something that holds a copy of a pathway's words, and gives it in the reader's.

export function translateAdvice<Advised extends { rule: AlertRule }>(
  advised: Advised,
  phrasebook: Phrasebook
): Advised {
  const { rule } = advised;
  return { ...advised, rule: { ...rule, advice: phrasebook(rule.advice, rule.id) } };
}

export function translateAlert<Stored extends AlertGist>(
  alert: Stored,
  phrasebook: Phrasebook
): Stored {
  const { watch } = alert.rule;
  const translate = (words: string): string => phrasebook(words, keyWatchedBy(watch));
  const translateSubject = (words: string): string =>
    watch.kind === 'score' ? translateList(words, SCALE_SEPARATOR, translate) : translate(words);
  return {
    ...translateAdvice(alert, phrasebook),
    subject: alert.subject && translateSubject(alert.subject),
    breaches: alert.breaches.map((breach) => ({
      ...breach,
      valueLabel:
        breach.valueLabel && translateList(breach.valueLabel, CHOICE_SEPARATOR, translate),
    })),
  };
}

export function translateHistory<Entry extends DatedEvent>(
  history: Entry[],
  phrasebook: Phrasebook
): Entry[] {
  return history.map((entry) => ({ ...entry, event: translateEvent(entry.event, phrasebook) }));
}

/** Only the pathway's earlier instructions, which a change may keep. Staff's own words stay as typed. */
export function translateOwnChange(change: OwnChange, phrasebook: Phrasebook): OwnChange {
  if (change.action !== 'amend_task' || !change.madeFor) return change;
  const instructions = phrasebook(change.madeFor.instructions, change.templateId);
  return { ...change, madeFor: { ...change.madeFor, instructions } };
}

function translateEvent(event: EpisodeEvent, phrasebook: Phrasebook): EpisodeEvent {
  const translate = (stage: Stage): Stage => ({ ...stage, name: phrasebook(stage.name, stage.id) });
  if (event.kind === 'recording_began') return { ...event, stages: event.stages.map(translate) };
  if (event.kind === 'stage_renamed') {
    const formerName = phrasebook(event.formerName, event.stage.id);
    return { ...event, stage: translate(event.stage), formerName };
  }
  return 'stage' in event ? { ...event, stage: translate(event.stage) } : event;
}

/** The whole is tried first, because one text may itself hold the separator. */
function translateList(
  list: string,
  separator: string,
  translate: (words: string) => string
): string {
  const whole = translate(list);
  return whole === list ? list.split(separator).map(translate).join(separator) : whole;
}

/** What the keys of the watched item's texts have in common. A rule does not hold its target's id. */
function keyWatchedBy(watch: Watch): string {
  if (watch.kind === 'answer') return watch.questionId;
  if (watch.kind === 'task') return watch.templateId;
  return 'assessmentId' in watch ? watch.assessmentId : '/label';
}
