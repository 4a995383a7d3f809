import { MOST_TIMES, type Offsets } from '@mendalong/shared/contracts/taskTiming';
import type { Problem } from '@mendalong/shared/text/problems';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldPair } from '#components/ui/FieldPair.tsx';
import { FormChips, FormText } from '#components/ui/formFields.tsx';
import { RepeatFill } from '#features/tasks/timing/RepeatFill.tsx';
import { freeSlot, type Repeat } from '#features/tasks/timing/slots.ts';
import { AddButton } from '../components/AddButton';
import { RepeatedFields } from './RepeatedFields';
import { blankOffset, repeatsOfLast, type TypedOffset } from './typedOffsets';

/** A task's times, each so long before or after the procedure. `saved` is what the form opened on. */
export function OffsetFields({ saved = [] }: { saved?: Offsets }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<{ offsets: TypedOffset[] }>();
  const { fields, append, remove } = useFieldArray({ control, name: 'offsets' });
  const nameAt = (position: number): string => t('taskTiming.time', { number: position + 1 });

  function fill(repeat: Repeat): Problem | null {
    const repeats = repeatsOfLast(getValues('offsets'), saved, repeat);
    if ('problem' in repeats) return repeats.problem;
    append(repeats.added, { shouldFocus: false });
    return null;
  }

  return (
    <RepeatedFields
      label={t('taskTiming.offsets')}
      fields={fields}
      nameAt={nameAt}
      inputsAt={(position) => (
        <>
          <FormChips
            control={control}
            name={`offsets.${position}.isBefore`}
            label={nameAt(position)}
            options={[
              { value: true, label: t('taskTiming.before') },
              { value: false, label: t('taskTiming.after') },
            ]}
          />
          <FieldPair>
            <FormText
              control={control}
              name={`offsets.${position}.hours`}
              label={t('taskTiming.hours')}
              aria-label={`${nameAt(position)}: ${t('taskTiming.hours')}`}
              inputMode="decimal"
              selectTextOnFocus
            />
            <FormText
              control={control}
              name={`offsets.${position}.minutes`}
              label={t('taskTiming.minutes')}
              aria-label={`${nameAt(position)}: ${t('taskTiming.minutes')}`}
              inputMode="numeric"
              selectTextOnFocus
            />
          </FieldPair>
        </>
      )}
      onRemove={fields.length > 1 ? remove : undefined}
    >
      {fields.length < MOST_TIMES && (
        <>
          <AddButton
            label={t('taskTiming.addTime')}
            onPress={() => append(blankOffset(freeSlot(fields, saved)))}
          />
          <RepeatFill lastName={nameAt(fields.length - 1)} onFill={fill} />
        </>
      )}
    </RepeatedFields>
  );
}
