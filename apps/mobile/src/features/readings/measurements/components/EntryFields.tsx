import type { ReadingField } from '@mendalong/shared/contracts/alertRules';
import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import {
  fieldOf,
  fieldsOfType,
  isAddedUp,
  isOnePerDay,
  mainFieldOf,
} from '@mendalong/shared/readings/catalogue';
import { isWholeUnit } from '@mendalong/shared/readings/units';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText, useBoundField } from '#components/ui/formFields.tsx';
import { MomentField, type MomentFieldProps } from '#components/ui/MomentField.tsx';
import { SIGNED_KEYBOARD } from '#components/ui/signedKeyboard.ts';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useConnection } from '#store/hooks.ts';
import type { EntryValues } from '../entryValues';
import { SleepTimes } from './SleepTimes';

const QUALITIES = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

interface Props {
  type: MeasurementType;
  control: Control<EntryValues>;
  /** For a reading that is being made now: the keypad opens by itself, and no time is asked for. */
  isOnTheSpot?: boolean;
}

export function EntryFields({ type, control, isOnTheSpot = false }: Props): ReactElement {
  const { t } = useTranslation();
  const amounts = useAmounts();

  if (type === 'sleep') {
    return (
      <>
        <SleepTimes control={control} />
        <FormChips
          control={control}
          name="quality"
          label={t('entry.quality')}
          options={QUALITIES}
        />
      </>
    );
  }

  function labelOf(field: ReadingField): string {
    const hasOwnLabel = field === 'steps' || field === 'systolic' || field === 'diastolic';
    const parts = { type: t(`readings.type.${type}`), unit: amounts.unit(field) };
    return t(`entry.label.${hasOwnLabel ? field : 'other'}`, parts);
  }

  const mode = isOnePerDay(type) ? 'date' : 'dateAndTime';
  const { units, min } = fieldOf(mainFieldOf(type));
  const unsignedMode = units.every(isWholeUnit) ? 'numeric' : 'decimal';

  function hint(): string | undefined {
    if (isOnePerDay(type)) return t('entry.totalHint');
    if (isAddedUp(type)) return t('entry.addedHint');
    return units.length > 1 ? t('entry.unitHint') : undefined;
  }

  return (
    <>
      {fieldsOfType(type).map((field, position) => (
        <FormText
          key={field}
          control={control}
          name={field}
          label={labelOf(field)}
          hint={hint()}
          {...(min < 0 ? { keyboardType: SIGNED_KEYBOARD } : { inputMode: unsignedMode })}
          maxLength={12}
          autoFocus={isOnTheSpot && position === 0}
        />
      ))}
      {!isOnTheSpot && (
        <FormMoment
          control={control}
          name={`measuredAt.${type}`}
          mode={mode}
          label={t(`entry.${mode}`)}
        />
      )}
    </>
  );
}

interface MomentProps extends Pick<MomentFieldProps, 'label' | 'mode'> {
  control: Control<EntryValues>;
  name: `measuredAt.${MeasurementType}`;
}

/** Follows the clock until a moment is picked. */
function FormMoment({ control, name, ...field }: MomentProps): ReactElement {
  const now = useConnection(({ lastTick }) => lastTick);
  const { onChange, error } = useBoundField({ control, name });
  const value = useWatch({ control, name }) ?? new Date(now);
  return <MomentField {...field} value={value} onChange={onChange} error={error} />;
}
