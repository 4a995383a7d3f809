import type { ScoreResult } from '@mendalong/shared/contracts/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-chart-kit/v2';
import styled, { useTheme } from 'styled-components/native';
import { Inline, Stack, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { ChartFrame } from '#features/readings/progress/components/ChartFrame.tsx';

/** A change, with the names of its two time points. */
export type NamedChange = ScoreResult['changes'][number] & { from: string; to: string };

interface Props {
  score: ScoreResult;
  changes: NamedChange[];
}

/**
 * Each later point has its own first bar, because different patients answered each pair. The axis
 * runs from zero to the highest possible score, so that a small change looks small.
 */
export function ChangeChart({ score, changes }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const measured = changes.filter(({ meanChange }) => meanChange.of > 0);
  const [first] = measured;
  if (!first) return null;
  const series = [
    { yKey: 'meanBefore' as const, label: first.from, color: colors.outline },
    { yKey: 'meanAfter' as const, label: t('results.laterPoint'), color: tones.accent.ink },
  ];

  return (
    <Stack $gap="xxs">
      <ChartFrame summary={t('results.chartSummary', { name: score.name })}>
        {(look) => (
          <BarChart
            {...look}
            data={measured}
            xKey="toPointId"
            formatXLabel={(pointId) =>
              measured.find(({ toPointId }) => toPointId === pointId)?.to ?? ''
            }
            series={series}
            yDomain={{ includeZero: true, max: score.range?.max, nice: true }}
            showHorizontalGridLines
            legend={false}
          />
        )}
      </ChartFrame>
      <Wrap aria-hidden>
        {series.map(({ yKey, label, color }) => (
          <Inline key={yKey} $gap="xxs" style={{ maxWidth: '100%' }}>
            <Swatch style={{ backgroundColor: color }} />
            <Text variant="small" ink="secondary">
              {label}
            </Text>
          </Inline>
        ))}
      </Wrap>
    </Stack>
  );
}

const Swatch = styled.View`
  width: 12px;
  height: 12px;
  border-radius: 3px;
`;
