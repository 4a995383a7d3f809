import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import { Fact } from '#components/ui/Fact.tsx';
import { Fill, Inline, Stack } from '#components/ui/layout.ts';
import type { Measure } from '../measure';
import { useGuides } from '../useGuides';

const SAMPLE_SIZE = 16;

interface Props {
  measure: Measure;
  hasChart: boolean;
}

/** The targets and limits in words. Under a chart, each has a sample of its line. */
export function GuideKey({ measure, hasChart }: Props): ReactElement | null {
  const guides = useGuides(measure);
  if (guides.length === 0) return null;
  return (
    <Stack $gap="xxs">
      {guides.map(({ label, amount, isDrawn, color, dashes }) => (
        <Inline key={label + amount} $gap="xs">
          {hasChart && (
            <Svg aria-hidden width={SAMPLE_SIZE} height={SAMPLE_SIZE}>
              {isDrawn && (
                <Line
                  x2="100%"
                  y1="50%"
                  y2="50%"
                  stroke={color}
                  strokeWidth={2}
                  strokeDasharray={dashes}
                />
              )}
            </Svg>
          )}
          <Fill>
            <Fact label={label} value={amount} />
          </Fill>
        </Inline>
      ))}
    </Stack>
  );
}
