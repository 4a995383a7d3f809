import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useTheme } from 'styled-components/native';
import { FieldBox } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useIsCramped } from './useIsCramped';

interface Props {
  /** Shown inside the empty field, and read out by screen readers. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  /** For a field that a button has just opened. */
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, size, space, type } = useTheme();
  const isCramped = useIsCramped();
  const [isFocused, setFocused] = useState(false);

  return (
    <FieldBox $isActive={isFocused} $hasError={false} style={{ paddingRight: 0 }}>
      <Icon name="search" size={20} />
      <TextInput
        aria-label={label}
        placeholder={isCramped ? t('common.search') : label}
        placeholderTextColor={colors.secondary}
        value={value}
        autoFocus={autoFocus}
        maxLength={200}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: size.target,
          paddingLeft: space.xs,
          fontSize: type.body.size,
          color: colors.text,
        }}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </FieldBox>
  );
}
