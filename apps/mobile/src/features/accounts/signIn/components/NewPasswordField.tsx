import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '#components/ui/formFields.tsx';

interface Props<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
}

export function NewPasswordField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      {...props}
      label={t('join.newPassword')}
      hint={t('join.passwordHint')}
      autoComplete="new-password"
      secureTextEntry
    />
  );
}
