import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '#components/ui/Chips.tsx';
import { historyQuery } from '#services/api/measurements.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { EntryList } from '../components/EntryList';
import { useTypeOptions } from '../useTypeOptions';

type Props = StaticScreenProps<{ enrolmentId: string; type?: MeasurementType }>;

export function PatientReadingsScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const options = [{ value: null, label: t('entry.all') }, ...useTypeOptions()];
  const [type, setType] = useState(route.params.type ?? null);
  return (
    <EntryList
      source={usePagedData(historyQuery(route.params.enrolmentId, type))}
      canEdit={false}
      header={<Chips label={t('entry.kind')} options={options} value={type} onChange={setType} />}
    />
  );
}
