import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { hasValues, type Chart } from '../useCharts';
import { TargetFacts } from './TargetFacts';

interface Props {
  chart: Chart;
  onOpenEntries: (type: MeasurementType) => void;
}

export function EmptyChartCard({ chart, onOpenEntries }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, icon, type } = chart;
  return (
    <Card>
      <Row
        icon={icon}
        tone="neutral"
        title={title}
        caption={t(hasValues(chart) ? 'progress.noneInRange' : 'progress.noneYet')}
        onPress={type && (() => onOpenEntries(type))}
      />
      <TargetFacts chart={chart} />
    </Card>
  );
}
