import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import { READING_KINDS } from '@mendalong/shared/readings/catalogue';
import { useTranslation } from 'react-i18next';
import type { Option } from '#components/ui/Choice.tsx';

export function useTypeOptions(): Option<MeasurementType>[] {
  const { t } = useTranslation();
  return READING_KINDS.map(({ type }) => ({ value: type, label: t(`readings.type.${type}`) }));
}
