import type {
  PathwayChange,
  PathwayDocument,
  PathwayPart,
} from '@mendalong/shared/contracts/drafts';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import {
  assessmentPart,
  contentPart,
  rulePart,
  stagePart,
  taskPart,
  wholePart,
} from '@mendalong/shared/rules/pathwayParts';
import { isDeepStrictEqual } from 'node:util';

interface Entry {
  key: string;
  part: PathwayPart;
  content: object;
}

/** What publishing the draft would change. Empty only where the two are the same. */
export function changesBetween(
  published: PathwayDocument | null,
  draft: PathwayDocument
): PathwayChange[] {
  const before = new Map(
    (published ? entriesOf(published) : []).map((entry) => [entry.key, entry])
  );
  const after = new Map(entriesOf(draft).map((entry) => [entry.key, entry]));
  const orderBefore = [...before.keys()].filter((key) => after.has(key));
  const orderAfter = [...after.keys()].filter((key) => before.has(key));

  const changes: PathwayChange[] = [];
  for (const { key, part, content } of after.values()) {
    const earlier = before.get(key);
    if (!earlier) changes.push({ ...part, change: 'added' });
    else if (!isDeepStrictEqual(earlier.content, content))
      changes.push({ ...part, change: 'changed' });
    else if (orderBefore.indexOf(key) !== orderAfter.indexOf(key))
      changes.push({ ...part, change: 'moved' });
  }
  for (const { key, part } of before.values()) {
    if (!after.has(key)) changes.push({ ...part, change: 'removed' });
  }
  return changes;
}

function entriesOf({ name, treatment, definition }: PathwayDocument): Entry[] {
  return [
    { key: 'naming', part: wholePart(name), content: { name, treatment } },
    ...listed('stages', definition.stages, stagePart),
    ...listed('taskTemplates', definition.taskTemplates, taskPart),
    ...listed('contentItems', definition.contentItems, contentPart),
    ...listed('assessments', definition.assessments, assessmentPart),
    ...listed('alertRules', definition.alertRules, (rule) => rulePart(definition, rule)),
  ];
}

function listed<Item extends { id: string }>(
  list: keyof PathwayDefinition,
  items: Item[],
  partOf: (item: Item) => PathwayPart
): Entry[] {
  return items.map((item) => ({ key: `${list} ${item.id}`, part: partOf(item), content: item }));
}
