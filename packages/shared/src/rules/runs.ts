import type { AlertRule, Watch } from '../contracts/alertRules';

// A run is items that follow one another and all break a rule. Each list here is oldest first.

export function takesRun({ kind }: Pick<Watch, 'kind'>): boolean {
  return ['answer', 'score', 'reading', 'rise', 'target'].includes(kind);
}

/** Whether one breach is not enough for the rule's alert. */
export function needsRun({ inARow = 1 }: AlertRule): boolean {
  return inARow > 1;
}

export function runsIn<Item>(items: Item[], isBreach: (item: Item) => boolean): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (isBreach(item)) runs.at(-1)?.push(item);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** The run that is still going. Empty if the last item is no breach. */
export function openRunIn<Item>(items: Item[], isBreach: (item: Item) => boolean): Item[] {
  return items.slice(items.map(isBreach).lastIndexOf(false) + 1);
}

/** The new items of a run that is long enough for the rule, with those that make it so. */
export function alertingPartOf<Item>(
  run: Item[],
  { inARow = 1 }: AlertRule,
  isNew: (item: Item, position: number) => boolean
): Item[] {
  if (run.length < inARow) return [];
  const areNew = run.map(isNew);
  return run.filter((_item, position) =>
    areNew.slice(Math.max(0, position - inARow + 1), position + inARow).includes(true)
  );
}
