import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import {
  combine,
  combineUnfinished,
  extremesOf,
  hasMean,
  periodDays,
} from '@mendalong/shared/rules/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Fact } from '#components/ui/Fact.tsx';
import { Spread, Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import type { Chart } from '../useCharts';
import { EmptyChartCard } from './EmptyChartCard';
import { TargetFacts } from './TargetFacts';
import { TimeChart, type DateRange } from './TimeChart';

interface Props {
  chart: Chart;
  range: DateRange;
  onOpenEntries: (type: MeasurementType) => void;
}

export function ChartCard({ chart, range, onOpenEntries }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, icon, type } = chart;
  const open = type && (() => onOpenEntries(type));

  const lines = chart.lines.map((line) => line.filter(({ date }) => date >= range.first));
  const points = lines.flat();
  const latest = points.at(-1);
  const summarise = chart.isUnfinished ? combineUnfinished : combine;
  const summaries = lines.flatMap((line) => summarise(line) ?? []);
  const [main, diastolic] = summaries;
  if (!latest || !main) return <EmptyChartCard chart={chart} onOpenEntries={onOpenEntries} />;

  const lastLabel = t(chart.isUnfinished ? 'progress.figure.soFar' : 'progress.figure.last');
  const hasLastDate = !chart.isUnfinished && latest.days === 1;
  const last = chart.describe(summaries.map((summary) => summary.last));
  const mean = { name: 'mean', values: summaries.map((summary) => summary.mean) } as const;
  const figures = [...(hasMean(main) ? [mean] : []), ...extremesOf(main, diastolic)].map(
    ({ name, values }) => ({ label: t(`progress.figure.${name}`), value: chart.describe(values) })
  );
  const spoken = t('progress.summary', {
    title,
    from: format.date(range.first),
    to: format.date(range.last),
    lastLabel,
    last,
    figures: figures.map(({ label, value }) => `${label.toLowerCase()} ${value}`).join(', '),
  });
  const hasSpread = points.filter(hasMean).some(({ days, low, high }) => days > 1 || low < high);

  return (
    <Card>
      <Row icon={icon} title={title} caption={chart.unit} onPress={open} />
      <Spread accessible $gap="xxs">
        <Text variant="small" ink="secondary">
          {hasLastDate ? `${lastLabel} · ${format.dayAndMonth(latest.date)}` : lastLabel}
        </Text>
        <Text role="none" variant="heading" ink="accent">
          {last}
        </Text>
      </Spread>
      <TargetFacts chart={chart} />
      <TimeChart chart={{ ...chart, lines }} range={range} summary={spoken} />
      {hasSpread && (
        <Text variant="small" ink="secondary">
          {t('progress.spread', { count: periodDays(points) })}
        </Text>
      )}
      {main.count > 1 && (
        <Stack $gap="xxs">
          {figures.map(({ label, value }) => (
            <Fact key={label} label={label} value={value} />
          ))}
        </Stack>
      )}
      {!hasMean(main) && (
        <Text variant="small" ink="secondary">
          {t('progress.noMean')}
        </Text>
      )}
    </Card>
  );
}
