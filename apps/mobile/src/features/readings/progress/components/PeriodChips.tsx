import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '#components/ui/Chips.tsx';
import type { Days } from '../period';

interface Props {
  days: Days;
  onChange: (days: Days) => void;
}

export function PeriodChips({ days, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Chips<Days>
      label={t('progress.range')}
      options={[
        { value: 7, label: t('progress.lastDays', { days: 7 }) },
        { value: 30, label: t('progress.lastDays', { days: 30 }) },
        { value: 'all', label: t('progress.allDays') },
      ]}
      value={days}
      onChange={onChange}
    />
  );
}
