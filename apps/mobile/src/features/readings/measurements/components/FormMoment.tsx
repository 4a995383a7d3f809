import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useBoundField } from '#components/ui/formFields.tsx';
import { MomentField, type MomentFieldProps } from '#components/ui/MomentField.tsx';
import { useConnection } from '#store/hooks.ts';
import type { EntryValues } from '../entryValues';

interface Props extends Pick<MomentFieldProps, 'label' | 'mode'> {
  control: Control<EntryValues>;
  name: `measuredAt.${MeasurementType}`;
}

/** Follows the clock until a moment is picked. */
export function FormMoment({ control, name, ...field }: Props): ReactElement {
  const now = useConnection(({ lastTick }) => lastTick);
  const { onChange, error } = useBoundField({ control, name });
  const value = useWatch({ control, name }) ?? new Date(now);
  return <MomentField {...field} value={value} onChange={onChange} error={error} />;
}
