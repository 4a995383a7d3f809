import type { Invitee } from '@mendalong/shared/contracts/invitee';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../../components/ui/formFields';

export function ContactFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<Invitee, 'email' | 'phone'>>();
  return (
    <>
      <FormText
        control={control}
        name="email"
        label={t('enrol.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="phone"
        label={t('enrol.phone')}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}
