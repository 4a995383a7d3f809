import type { ComponentProps, ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useBoundField } from '../../../components/ui/formFields';
import { MomentField } from '../../../components/ui/MomentField';
import { useConnection } from '../../../store/hooks';
import type { EntryValues } from '../entryValues';

interface Props extends Pick<ComponentProps<typeof MomentField>, 'label' | 'mode'> {
  control: Control<EntryValues>;
  name: 'measuredAt' | 'bedtime' | 'wakeTime';
}

/** Follows the clock until a moment is picked. */
export function FormMoment({ control, name, ...field }: Props): ReactElement {
  const now = useConnection(({ lastTick }) => lastTick);
  const { onChange, error } = useBoundField({ control, name });
  const value = useWatch({ control, name }) ?? new Date(now);
  return <MomentField {...field} value={value} onChange={onChange} error={error} />;
}
