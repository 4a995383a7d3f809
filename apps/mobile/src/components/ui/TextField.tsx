import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Field, FieldBox, type FieldProps } from './Field';
import { IconButton } from './IconButton';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onFocus' | 'onBlur'> {
  value: string;
  onChange: (text: string) => void;
  /** A field of several lines that starts as high as one. */
  isCompact?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  isCompact = false,
  secureTextEntry,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, size, space, type } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <FieldBox $isActive={isFocused} $hasError={error !== undefined}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCapitalize={secureTextEntry ? 'none' : 'sentences'}
          autoCorrect={!secureTextEntry}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.secondary}
          // iOS moves a field of several lines clear of the keyboard only if it cannot scroll itself.
          // One that stops growing has to scroll all the same, or its later lines cannot be seen.
          scrollEnabled={input.numberOfLines !== undefined}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: input.multiline && !isCompact ? 2 * size.target : size.target,
            paddingVertical: space.sm,
            fontSize: type.body.size,
            color: colors.text,
            textAlignVertical: input.multiline ? 'top' : 'center',
          }}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </FieldBox>
    </Field>
  );
}
