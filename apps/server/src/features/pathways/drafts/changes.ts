import type {
  PathwayChange,
  PathwayDocument,
  PathwayPart,
} from '@mendalong/shared/contracts/drafts';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { builtInLimitsFor } from '@mendalong/shared/rules/builtInLimits';
import {
  assessmentPart,
  contentPart,
  keyMeasurePart,
  languagesPart,
  optionPart,
  rulePart,
  stagePart,
  targetPart,
  taskPart,
  wholePart,
} from '@mendalong/shared/rules/pathwayParts';
import { originalLanguageOf } from '@mendalong/shared/rules/translations';
import { isDeepStrictEqual } from 'node:util';
import { rewrittenIds } from './contentEdits';
import { editOf } from './ruleEdits';

interface Entry {
  key: string;
  part: PathwayPart;
  content: object;
}

/** How many patients have a threshold of their own, by rule id. */
export type OwnThresholds = Record<string, number>;

/** What publishing the draft would change. Empty only where the two are the same. */
export function changesBetween(
  published: PathwayDocument | null,
  draft: PathwayDocument,
  ownThresholds: OwnThresholds
): PathwayChange[] {
  const before = new Map(
    (published ? entriesOf(published) : []).map((entry) => [entry.key, entry])
  );
  const after = new Map(entriesOf(draft).map((entry) => [entry.key, entry]));
  const orderBefore = [...before.keys()].filter((key) => after.has(key));
  const orderAfter = [...after.keys()].filter((key) => before.has(key));
  const rewritten = rewrittenIds(draft.definition, published?.definition);

  const patientsWithOwn = ({ rule }: PathwayPart): number | undefined =>
    rule && ownThresholds[rule.id];

  const changes: PathwayChange[] = [];
  for (const { key, part, content } of after.values()) {
    const earlier = before.get(key);
    const effects = effectsOnRule(part, draft, published, ownThresholds);
    const isRewritten = rewritten.some((id) => id === part.id);
    if (!earlier) {
      changes.push({ ...part, change: 'added', restoredThresholds: patientsWithOwn(part) });
    } else if (isRewritten || effects.isRescored || !isDeepStrictEqual(earlier.content, content)) {
      changes.push({ ...part, ...effects, change: 'changed', isRewritten });
    } else if (orderBefore.indexOf(key) !== orderAfter.indexOf(key)) {
      changes.push({ ...part, change: 'moved' });
    }
  }
  for (const { key, part } of before.values()) {
    if (after.has(key)) continue;
    changes.push({ ...part, change: 'removed', droppedThresholds: patientsWithOwn(part) });
  }
  return changes;
}

/** Empty for any part but a rule that has been published before. */
function effectsOnRule(
  { rule }: PathwayPart,
  draft: PathwayDocument,
  published: PathwayDocument | null,
  ownThresholds: OwnThresholds
): Pick<PathwayChange, 'before' | 'isRescored' | 'droppedThresholds' | 'unwatchedChoices'> {
  if (!rule || !published) return {};
  const edit = editOf(rule, draft.definition, published.definition);
  if (!edit) return {};
  return {
    before: rulePart(published.definition, edit.before),
    isRescored: edit.isRescored,
    droppedThresholds: edit.isRepurposed ? ownThresholds[rule.id] : undefined,
    unwatchedChoices: edit.unwatchedChoices,
  };
}

function entriesOf({ name, treatment, definition }: PathwayDocument): Entry[] {
  return [
    { key: 'naming', part: wholePart(name), content: { name, treatment } },
    ...languagesEntry(name, definition),
    ...listed('stages', definition.stages, stagePart),
    ...listed('options', definition.options ?? [], optionPart),
    ...listed('targets', definition.targets ?? [], targetPart),
    ...listed('keyMeasures', definition.keyMeasures ?? [], (measure) =>
      keyMeasurePart(definition, measure)
    ),
    ...listed('taskTemplates', definition.taskTemplates, taskPart),
    ...listed('contentItems', definition.contentItems, contentPart),
    ...listed('assessments', definition.assessments, assessmentPart),
    ...listed('alertRules', definition.alertRules, (rule) => rulePart(definition, rule)),
    ...listed('builtInLimits', builtInLimitsFor(definition.alertRules), (rule) =>
      rulePart(definition, rule)
    ),
  ];
}

/** One entry, however many translations there are. A pathway in English alone has none. */
function languagesEntry(name: string, definition: PathwayDefinition): Entry[] {
  const { translations = [] } = definition;
  const language = originalLanguageOf(definition);
  if (language === 'en' && translations.length === 0) return [];
  return [{ key: 'languages', part: languagesPart(name), content: { language, translations } }];
}

function listed<Item extends { id: string }>(
  list: keyof PathwayDefinition | 'builtInLimits',
  items: Item[],
  partOf: (item: Item) => PathwayPart
): Entry[] {
  return items.map((item) => ({ key: `${list} ${item.id}`, part: partOf(item), content: item }));
}
