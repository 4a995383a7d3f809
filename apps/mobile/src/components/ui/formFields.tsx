import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useFormat } from '#localization/useFormat.ts';
import { Chips, type ChipsProps } from './Chips';
import { DateField, type DateFieldProps } from './DateField';
import { Field, type FieldProps } from './Field';
import { SelectField, type SelectFieldProps } from './SelectField';
import { SwitchRow } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';

// The kit's inputs, each bound to one field of a react-hook-form form.

interface Binding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

type Bound<Values extends FieldValues, Props> = Binding<Values> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

export function useBoundField<Values extends FieldValues>(
  binding: Binding<Values>
): ControllerRenderProps<Values> & { error: string | undefined } {
  const format = useFormat();
  const { field, fieldState } = useController(binding);
  const { error } = fieldState;
  if (!error || error.type === 'server') return { ...field, error: error?.message };
  return { ...field, error: format.problem(error.message ?? '') };
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, TextFieldProps>): ReactElement {
  const { value, onChange, error, ref } = useBoundField({ control, name });
  return <TextField {...props} ref={ref} value={value} onChange={onChange} error={error} />;
}

/** The keyboard must not "correct" a name. */
export function FormName<Values extends FieldValues>(
  props: Bound<Values, TextFieldProps>
): ReactElement {
  return <FormText autoCapitalize="words" autoCorrect={false} {...props} />;
}

export function FormDate<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, DateFieldProps>): ReactElement {
  const { value, onChange, error } = useBoundField({ control, name });
  return <DateField {...props} value={value} onChange={onChange} error={error} />;
}

export function FormSelect<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, SelectFieldProps<string>>): ReactElement {
  const { value, onChange, error } = useBoundField({ control, name });
  return <SelectField<string> {...props} value={value} onChange={onChange} error={error} />;
}

export function FormChips<Values extends FieldValues>({
  control,
  name,
  hint,
  ...props
}: Bound<Values, ChipsProps<unknown> & FieldProps>): ReactElement {
  const { value, onChange, error } = useBoundField({ control, name });
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Chips {...props} value={value} onChange={onChange} />
    </Field>
  );
}

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, ComponentProps<typeof SwitchRow>>): ReactElement {
  const { value, onChange } = useBoundField({ control, name });
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}
