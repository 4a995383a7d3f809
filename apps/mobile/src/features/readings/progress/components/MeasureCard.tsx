import type { ReactElement } from 'react';
import { Card } from '#components/ui/Card.tsx';
import { LeadCard } from '#components/ui/LeadCard.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Touchable } from '#components/ui/Touchable.tsx';
import type { MeasureView } from '../period';
import { MeasureHeading } from './MeasureHeading';
import { MeasureStory } from './MeasureStory';

const CHART_HEIGHT = 150;

interface Props extends MeasureView {
  isFirst: boolean;
  onPress: () => void;
}

export function MeasureCard({ isFirst, onPress, ...view }: Props): ReactElement {
  const Frame = isFirst ? LeadCard : Card;
  return (
    <Touchable onPress={onPress}>
      <Frame>
        <Stack $gap="xs">
          <MeasureHeading measure={view.measure} />
          <MeasureStory {...view} chartHeight={CHART_HEIGHT} />
        </Stack>
      </Frame>
    </Touchable>
  );
}
