import { combine, hasMean, periodDays } from '@mendalong/shared/rules/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Grow, Stack, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import type { Measure } from '../measure';
import { useFigures } from '../useFigures';

/** The average and the extremes of the period, and how to read its chart. */
export function MeasureFigures({ measure }: { measure: Measure }): ReactElement | null {
  const { t } = useTranslation();
  const figures = useFigures(measure);
  const points = measure.lines.flat();
  const whole = combine(measure.lines[0] ?? []);
  if (!whole || whole.count === 1) return null;

  const count = periodDays(points);
  const hasSpread = points.filter(hasMean).some(({ days, low, high }) => days > 1 || low < high);
  const notes = [
    measure.isOfDays && count > 1 && t('progress.barSpread', { count }),
    !measure.isOfDays && hasSpread && t('progress.spread', { count }),
    measure.lines.length > 1 && t('progress.twoLines'),
    measure.isUnfinished && t('progress.unfinished'),
    !hasMean(whole) && t('progress.noMean'),
  ].filter(Boolean);

  return (
    <Section>
      <Wrap>
        {figures.map(({ label, value }) => (
          <Grow key={label} accessible>
            <Text variant="small" ink="secondary">
              {label}
            </Text>
            <Text variant="strong">{value}</Text>
          </Grow>
        ))}
      </Wrap>
      {notes.length > 0 && (
        <Text variant="small" ink="secondary">
          {notes.join(' ')}
        </Text>
      )}
    </Section>
  );
}

const Section = styled(Stack)`
  padding-top: ${({ theme }) => theme.space.sm}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
`;
