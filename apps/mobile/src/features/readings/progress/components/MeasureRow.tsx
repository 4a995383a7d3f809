import { datedValuesOf } from '@mendalong/shared/rules/trend';
import { describeDirection } from '@mendalong/shared/text/responseWords';
import { describeOutOf } from '@mendalong/shared/text/trendWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Inline, Stack, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { useFormat } from '#localization/useFormat.ts';
import { rangeOf, within, type MeasureView } from '../period';
import { useDayName } from '../useDayName';
import { GuideKey } from './GuideKey';
import { MeasureHeading } from './MeasureHeading';
import { Sparkline } from './Sparkline';

interface Props extends MeasureView {
  onPress: () => void;
}

export function MeasureRow({ measure, days, today, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const isCramped = useIsCramped();
  const dayName = useDayName(measure, today);
  const range = rangeOf(measure, days, today);
  const latest = datedValuesOf(measure.lines).at(-1);
  const notes = [
    measure.isEarlierScoring && t('progress.earlierScoreUnit'),
    // Without it, a good "0 out of 6" reads as a bad mark.
    describeDirection(measure.isHigherBetter, language),
  ];

  return (
    <Touchable onPress={onPress}>
      <Stack $gap="xxs">
        <MeasureHeading measure={measure} />
        {latest ? (
          <Inline>
            <Value $gap="xs">
              <Text role="none" variant="heading">
                {describeOutOf(measure.describe(latest.values), measure.outOf, language)}
              </Text>
              <Text variant="small" ink="secondary">
                {[dayName(latest), ...notes].filter(Boolean).join(' · ')}
              </Text>
            </Value>
            {!isCramped && <Sparkline measure={within(measure, range)} range={range} />}
          </Inline>
        ) : (
          <>
            <Text variant="small" ink="secondary">
              {t('progress.noneYet')}
            </Text>
            <GuideKey measure={{ ...measure, limits: [] }} hasChart={false} />
          </>
        )}
      </Stack>
    </Touchable>
  );
}

const Value = styled(Wrap)`
  flex: 1;
  row-gap: 0;
  align-items: baseline;
`;
