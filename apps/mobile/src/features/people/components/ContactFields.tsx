import type { Invitee } from '@mendalong/shared/contracts/invitee';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '#components/ui/formFields.tsx';

export function ContactFields(): ReactElement {
  return (
    <>
      <EmailField />
      <PhoneField />
    </>
  );
}

export function EmailField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<Invitee, 'email'>>();
  return (
    <FormText
      control={control}
      name="email"
      label={t('enrol.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

export function PhoneField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<Invitee, 'phone'>>();
  return (
    <FormText
      control={control}
      name="phone"
      label={t('enrol.phone')}
      inputMode="tel"
      autoComplete="off"
    />
  );
}
