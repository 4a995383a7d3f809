import type { Assessment } from '@mendalong/shared/contracts/pathways';
import { hasTotal } from '@mendalong/shared/rules/answers';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect } from '#components/ui/formFields.tsx';
import { THE_TOTAL, type TypedRule } from '../forms/typedRule';
import { useScoreWording } from './useScoreWording';

/** Which of an assessment's scores a rule watches. It is hidden while the total is the only one. */
export function WatchedScoreField({ assessment }: { assessment: Assessment }): ReactElement | null {
  const { t } = useTranslation();
  const wording = useScoreWording(assessment);
  const { control, setValue } = useFormContext<TypedRule>();
  const scaleId = useWatch({ control, name: 'watch.scaleId' });

  const { scales = [] } = assessment;
  const options = scales.map(({ id, name }) => ({ value: id, label: name }));
  if (hasTotal(assessment) || scales.length === 0) {
    options.unshift({ value: THE_TOTAL, label: t('scoreForms.total') });
  }
  const isOffered = options.some(({ value }) => value === scaleId);
  useEffect(() => {
    if (!isOffered) setValue('watch.scaleId', '');
  }, [isOffered, setValue]);

  if (scales.length === 0 && isOffered) return null;
  return (
    <FormSelect
      control={control}
      name="watch.scaleId"
      label={t('scoreForms.watchedScore')}
      hint={isOffered ? wording.range(scaleId === THE_TOTAL ? undefined : scaleId) : undefined}
      options={options}
    />
  );
}
