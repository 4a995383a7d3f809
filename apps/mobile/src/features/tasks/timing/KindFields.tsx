import { taskKindSchema } from '@mendalong/shared/contracts/pathways';
import { taskKindOf } from '@mendalong/shared/rules/taskNotes';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips } from '#components/ui/Chips.tsx';
import { Field } from '#components/ui/Field.tsx';
import { FormSelect } from '#components/ui/formFields.tsx';
import { useTypeOptions } from '#features/readings/measurements/useTypeOptions.ts';
import type { TypedKind } from './typedTiming';

/** Until a kind is picked, the chips show the one that follows from `keepsDates`. */
export function KindFields({ keepsDates = false }: { keepsDates?: boolean }): ReactElement {
  const { t } = useTranslation();
  const typeOptions = useTypeOptions();
  const { control, setValue } = useFormContext<{ what: TypedKind }>();
  const kind = useWatch({ control, name: 'what.kind' });

  return (
    <>
      <Field label={t('pathwayForms.taskKind')} hint={t('pathwayForms.taskKindHint')}>
        <Chips
          label={t('pathwayForms.taskKind')}
          options={taskKindSchema.options.map((value) => ({
            value,
            label: t(`pathwayForms.taskKinds.${value}`),
          }))}
          value={taskKindOf({ kind, keepsDates })}
          onChange={(picked) => setValue('what.kind', picked, { shouldDirty: true })}
        />
      </Field>
      {kind === 'reading' && (
        <FormSelect
          control={control}
          name="what.reading"
          label={t('taskTiming.whichReading')}
          hint={t('taskTiming.whichReadingHint')}
          options={typeOptions}
        />
      )}
    </>
  );
}
