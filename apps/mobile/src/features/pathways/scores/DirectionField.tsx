import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips } from '#components/ui/formFields.tsx';
import { DIRECTIONS, type Direction } from './directions';

export function DirectionField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ direction: Direction }>();
  return (
    <FormChips
      control={control}
      name="direction"
      label={t('scoreForms.direction')}
      options={DIRECTIONS.map((value) => ({ value, label: t(`scoreForms.directions.${value}`) }))}
    />
  );
}
