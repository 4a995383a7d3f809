import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import {
  combine,
  combineUnfinished,
  periodDays,
  type Summary,
} from '@mendalong/shared/rules/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Fact } from '../../../components/ui/Fact';
import { Spread, Stack } from '../../../components/ui/layout';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../localization/useFormat';
import type { Chart } from '../useCharts';
import { TimeChart, type DateRange } from './TimeChart';

const SMALL_FIGURES = ['mean', 'low', 'high'] as const;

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
  if (!latest) {
    return (
      <Card>
        <Row
          icon={icon}
          tone="neutral"
          title={title}
          caption={t('progress.noneInRange')}
          onPress={open}
        />
      </Card>
    );
  }

  const summarise = chart.isUnfinished ? combineUnfinished : combine;
  const summaries = lines.flatMap((line) => summarise(line) ?? []);
  const lastLabel = t(chart.isUnfinished ? 'progress.figure.soFar' : 'progress.figure.last');
  const hasLastDate = !chart.isUnfinished && latest.days === 1;
  const figure = (name: keyof Summary): string =>
    chart.describe(summaries.map((summary) => summary[name]));
  const spoken = t('progress.summary', {
    title,
    from: format.date(range.first),
    to: format.date(range.last),
    lastLabel,
    last: figure('last'),
    mean: figure('mean'),
    low: figure('low'),
    high: figure('high'),
  });
  const hasSpread = points.some(({ days, low, high }) => days > 1 || low < high);

  return (
    <Card>
      <Row icon={icon} title={title} caption={chart.unit} onPress={open} />
      <Spread accessible $gap="xxs">
        <Text variant="small" ink="secondary">
          {hasLastDate ? `${lastLabel} · ${format.dayAndMonth(latest.date)}` : lastLabel}
        </Text>
        <Text role="none" variant="heading" ink="accent">
          {figure('last')}
        </Text>
      </Spread>
      <TimeChart chart={{ ...chart, lines }} range={range} summary={spoken} />
      {hasSpread && (
        <Text variant="small" ink="secondary">
          {t('progress.spread', { count: periodDays(points) })}
        </Text>
      )}
      {summaries.some(({ count }) => count > 1) && (
        <Stack $gap="xxs">
          {SMALL_FIGURES.map((name) => (
            <Fact key={name} label={t(`progress.figure.${name}`)} value={figure(name)} />
          ))}
        </Stack>
      )}
    </Card>
  );
}
