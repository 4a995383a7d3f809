import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '#components/ui/Fact.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import type { Chart } from '../useCharts';

export function TargetFacts({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  return (
    <>
      {chart.targets?.map(({ label, field, value, since }) => (
        <Fact
          key={field}
          label={since ? t('progress.since', { label, date: format.dayAndMonth(since) }) : label}
          value={amounts.withUnit(field, value)}
        />
      ))}
    </>
  );
}
