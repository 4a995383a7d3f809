import {
  measurementTypeSchema,
  type MeasurementType,
} from '@mendalong/shared/contracts/measurements';
import { useTranslation } from 'react-i18next';
import type { Option } from '#components/ui/Choice.tsx';

export function useTypeOptions(): Option<MeasurementType>[] {
  const { t } = useTranslation();
  return measurementTypeSchema.options.map((value) => ({
    value,
    label: t(`readings.type.${value}`),
  }));
}
