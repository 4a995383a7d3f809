import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '#components/ui/formFields.tsx';

type Props<Values extends FieldValues> = Omit<ComponentProps<typeof FormText<Values>>, 'label'>;

export function CurrentPasswordField<Values extends FieldValues>(
  props: Props<Values>
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      {...props}
      label={t('profile.currentPassword')}
      autoComplete="current-password"
      secureTextEntry
    />
  );
}
