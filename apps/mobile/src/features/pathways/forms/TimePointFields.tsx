import { MOST_TIME_POINTS } from '@mendalong/shared/contracts/pathways';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '#components/ui/formFields.tsx';
import { AddButton } from '../components/AddButton';
import { FormDay } from './DayField';
import { RepeatedFields } from './RepeatedFields';
import { blankTimePoint, type TypedAssessment } from './typedAssessment';

export function TimePointFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedAssessment>();
  const { fields, append, remove } = useFieldArray({ control, name: 'timePoints' });
  const nameAt = (position: number): string =>
    t('assessmentForms.timePoint', { number: position + 1 });

  return (
    <RepeatedFields
      label={t('assessmentForms.timePoints')}
      fields={fields}
      nameAt={nameAt}
      inputsAt={(position) => (
        <>
          <FormText
            control={control}
            name={`timePoints.${position}.name`}
            label={nameAt(position)}
            hint={position === 0 ? t('assessmentForms.timePointHint') : undefined}
          />
          <FormDay name={`timePoints.${position}.opensDay`} label={t('assessmentForms.opens')} />
          <FormDay name={`timePoints.${position}.closesDay`} label={t('assessmentForms.closes')} />
        </>
      )}
      onRemove={fields.length > 1 ? remove : undefined}
    >
      {fields.length < MOST_TIME_POINTS && (
        <AddButton
          label={t('assessmentForms.addTimePoint')}
          onPress={(id) => append(blankTimePoint(id))}
        />
      )}
    </RepeatedFields>
  );
}
