import { describeDirection } from '@mendalong/shared/text/responseWords';
import type { ReactElement } from 'react';
import { Card } from '#components/ui/Card.tsx';
import { LeadCard } from '#components/ui/LeadCard.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useFormat } from '#localization/useFormat.ts';
import type { MeasureView } from '../period';
import { MeasureHeading } from './MeasureHeading';
import { MeasureStory } from './MeasureStory';

const CHART_HEIGHT = 150;

interface Props extends MeasureView {
  isFirst: boolean;
  onPress: () => void;
}

export function MeasureCard({ isFirst, onPress, ...view }: Props): ReactElement {
  const { language } = useFormat();
  const { timePoints, isHigherBetter } = view.measure;
  // Several time points are named on their chart.
  const onlyTimePoint = timePoints.length === 1 && timePoints[0]?.name;
  const note = [onlyTimePoint, describeDirection(isHigherBetter, language)]
    .filter(Boolean)
    .join(' · ');
  const Frame = isFirst ? LeadCard : Card;
  return (
    <Touchable onPress={onPress}>
      <Frame>
        <Stack $gap="xs">
          <MeasureHeading measure={view.measure} />
          <MeasureStory {...view} chartHeight={CHART_HEIGHT} />
          {note !== '' && (
            <Text variant="small" ink="secondary">
              {note}
            </Text>
          )}
        </Stack>
      </Frame>
    </Touchable>
  );
}
