import type { TimePointScore } from '@mendalong/shared/rules/scoreSeries';
import { describeScoreChange } from '@mendalong/shared/text/responseWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Card } from '#components/ui/Card.tsx';
import { Spread } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import type { Chart } from '../useCharts';
import { LineDrawing } from './LineDrawing';

interface Props {
  chart: Chart;
  timePoints: TimePointScore[];
}

/** Time points are weeks or months apart, so they are evenly spaced and no period hides one. */
export function TimePointsCard({ chart, timePoints }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { ink } = useTheme().tones.accent;
  const { title, icon, unit, axis } = chart;
  const firstName = timePoints[0]?.name;

  return (
    <Card>
      <Row icon={icon} title={title} caption={unit} />
      {timePoints.length > 1 && (
        <LineDrawing
          summary={t('progress.timePointsSummary', { title })}
          data={timePoints.map(({ date, score }) => ({ date, score }))}
          xKey="date"
          series={[
            {
              yKey: 'score',
              color: ink,
              strokeWidth: 2.5,
              dot: { fill: ink, strokeWidth: 0, radius: 4.5 },
            },
          ]}
          yDomain={{ ...axis, nice: true }}
          formatXLabel={(shown) => timePoints.find(({ date }) => date === shown)?.name ?? ''}
        />
      )}
      {timePoints.map(({ name, date, score, change }) => (
        <View key={date} accessible>
          <Spread $gap="xxs">
            <Text variant="strong">{name}</Text>
            <Text role="none" variant="subheading" ink="accent">
              {chart.describe([score])}
            </Text>
          </Spread>
          <Spread $gap="xxs">
            <Text variant="small" ink="secondary">
              {format.date(date)}
            </Text>
            {change !== null && (
              <Text variant="small" ink="secondary">
                {t('progress.changeSince', {
                  change: describeScoreChange(change, format),
                  name: firstName,
                })}
              </Text>
            )}
          </Spread>
        </View>
      ))}
      <Text variant="small" ink="secondary">
        {t('progress.allTimePoints')}
      </Text>
    </Card>
  );
}
