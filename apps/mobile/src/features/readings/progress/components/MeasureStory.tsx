import { trendOf } from '@mendalong/shared/rules/trend';
import { describeTrend } from '@mendalong/shared/text/trendWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { hasValues, isAtTimePoints } from '../measure';
import { rangeOf, within, type MeasureView } from '../period';
import { GuideKey } from './GuideKey';
import { MeasureChart } from './MeasureChart';

interface Props extends MeasureView {
  chartHeight: number;
}

/** A measure's sentence, its chart, and its targets and limits. */
export function MeasureStory({ measure, days, today, chartHeight }: Props): ReactElement {
  const { t } = useTranslation();
  const { dayAndMonth, language } = useFormat();
  const range = rangeOf(measure, days, today);
  const shown = within(measure, range);
  const since = days === 'all' || isAtTimePoints(measure) ? undefined : range.first;
  const { subject, outOf, describe } = measure;
  const wording = { subject, outOf, describe, dayAndMonth, language, today };
  const sentence = describeTrend(trendOf(measure, since), wording);
  // One time point is no trend, and the next may be months away.
  const hasChart = hasValues(shown) && measure.timePoints.length !== 1;

  return (
    <>
      {sentence && (
        <Text>
          {sentence.opening}
          <Text role="none" variant="heading">
            {sentence.amount}
          </Text>
          {sentence.ending}
        </Text>
      )}
      {hasChart && <MeasureChart measure={shown} range={range} height={chartHeight} />}
      {!hasValues(shown) && (
        <Text variant="small" ink="secondary">
          {t(hasValues(measure) ? 'progress.noneInRange' : 'progress.noneYet')}
        </Text>
      )}
      <GuideKey measure={shown} hasChart={hasChart} />
    </>
  );
}
