import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormDate } from '#components/ui/formFields.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { spanOf, type TypedSpan } from './typedSpan';

interface Props {
  fromLabel: string;
  /** The choices of how long it lasts. */
  lengths: TypedSpan['lasts'][];
}

/** A first day, and how long something lasts from then. */
export function SpanFields({ fromLabel, lengths }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = useFormContext<TypedSpan>();
  const [from, lasts] = useWatch({ control, name: ['from', 'lasts'] });
  const { until } = spanOf({ from, lasts, until: '' });
  const labelOf = (length: TypedSpan['lasts']): string =>
    typeof length === 'number'
      ? t('patientPlan.days', { count: length })
      : t(`patientPlan.lengths.${length}`);

  return (
    <>
      <FormDate control={control} name="from" label={fromLabel} opensAt={from} />
      <FormChips
        control={control}
        name="lasts"
        label={t('patientPlan.howLong')}
        hint={until ? t('patientPlan.lastDayIs', { date: format.weekday(until) }) : undefined}
        options={lengths.map((value) => ({ value, label: labelOf(value) }))}
      />
      {lasts === 'until' && (
        <FormDate control={control} name="until" label={t('patientPlan.lastDay')} opensAt={from} />
      )}
    </>
  );
}
