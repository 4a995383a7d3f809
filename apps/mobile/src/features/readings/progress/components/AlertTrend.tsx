import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Progress } from '@mendalong/shared/contracts/progress';
import type { ReactElement } from 'react';
import { Stack } from '#components/ui/layout.ts';
import { limitsOfRule } from '../limits';
import { hasValues } from '../measure';
import { keyOfWatch } from '../measureKeys';
import { rangeOf, within } from '../period';
import { useMeasures } from '../useMeasures';
import { GuideKey } from './GuideKey';
import { MeasureChart } from './MeasureChart';

const FEWEST_DAYS = 14;
const HEIGHT = 116;

interface Props {
  progress: Progress;
  rule: AlertRule;
}

/** The recent trend of what an alert's rule watches, with its limit. Nothing if there is none to draw. */
export function AlertTrend({ progress, rule }: Props): ReactElement | null {
  const { watch } = rule;
  const watchedKey = keyOfWatch(watch, progress);
  const watched = useMeasures(progress).find(({ key }) => key === watchedKey);
  if (!watched) return null;

  const days = watch.kind === 'rise' ? Math.max(FEWEST_DAYS, watch.days + 1) : FEWEST_DAYS;
  const range = rangeOf(watched, days, progress.today);
  const measure = { ...within(watched, range), limits: limitsOfRule(rule, watched) };
  if (!hasValues(measure)) return null;

  return (
    <Stack $gap="xxs">
      <MeasureChart measure={measure} range={range} height={HEIGHT} />
      <GuideKey measure={measure} hasChart />
    </Stack>
  );
}
