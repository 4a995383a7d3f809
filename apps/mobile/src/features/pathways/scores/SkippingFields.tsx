import type { Questionnaire } from '@mendalong/shared/contracts/questions';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText } from '#components/ui/formFields.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { SwitchRow } from '#components/ui/SwitchRow.tsx';
import { skippingEndsTotal } from './scoreEdits';
import { halfOf, mayAllBeSkipped, memberQuestions, NEEDS, type TypedScale } from './typedScale';

/** Whether a scale's questions may be skipped, and how many answers still give a score. */
export function SkippingFields({ questionnaire }: { questionnaire: Questionnaire }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TypedScale>();
  const [memberIds, maySkip, needs, method] = useWatch({
    control,
    name: ['memberIds', 'maySkip', 'needs', 'method'],
  });
  const questions = memberQuestions(questionnaire, memberIds);

  function changeSkipping(isAllowed: boolean): void {
    setValue('maySkip', isAllowed, { shouldDirty: true });
    if (isAllowed && needs === 'all') setValue('needs', 'half');
  }

  const counts = { fewest: halfOf(memberIds), total: memberIds.length };
  const hasHalf = needs === 'half' && memberIds.length > 0;
  return (
    <>
      {questions.length > 0 && (
        <SwitchRow
          title={t('scoreForms.maySkip')}
          value={maySkip ?? mayAllBeSkipped(questions)}
          onChange={changeSkipping}
        />
      )}
      {maySkip && skippingEndsTotal(questionnaire, memberIds) && (
        <Notice tone="warning" message={t('scoreForms.skippingEndsTotal')} />
      )}
      <FormChips
        control={control}
        name="needs"
        label={t('scoreForms.needs')}
        hint={hasHalf ? t('scoreForms.halfIs', counts) : undefined}
        options={NEEDS.map((value) => ({ value, label: t(`scoreForms.needed.${value}`) }))}
      />
      {needs === 'some' && (
        <FormText
          control={control}
          name="fewest"
          label={t('scoreForms.fewest')}
          inputMode="numeric"
        />
      )}
      {needs !== 'all' && method === 'sum' && (
        <Notice tone="warning" message={t('scoreForms.sumWithGaps')} />
      )}
    </>
  );
}
