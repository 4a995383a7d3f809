import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Option } from '#components/ui/Choice.tsx';
import { SelectField } from '#components/ui/SelectField.tsx';

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  /** The room that its label needs. */
  width?: number;
  onChange: (value: Value | undefined) => void;
}

export function Filter<Value extends string>({
  label,
  options,
  value,
  width = 84,
  onChange,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // A chosen value is longer than "All", and pushes the other filters on to the next line.
  const flexBasis = (value === undefined ? width : 220) * fontScale;
  return (
    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
      <SelectField<Value | 'all'>
        label={label}
        options={[{ value: 'all', label: t('dashboard.all') }, ...options]}
        value={value ?? 'all'}
        onChange={(chosen) => onChange(chosen === 'all' ? undefined : chosen)}
      />
    </View>
  );
}
