import { zodResolver } from '@hookform/resolvers/zod';
import { addressProofSchema } from '@mendalong/shared/contracts/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Text } from '#components/ui/Text.tsx';
import { confirmAddress } from '#services/api/account.ts';
import { useStores } from '#store/hooks.ts';
import { useSubmit } from '#store/useSubmit.ts';

interface Props {
  address: string;
  onConfirmed: () => Promise<void>;
}

export function AddressCodeStep({ address, onConfirmed }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();

  const form = useForm({ resolver: zodResolver(addressProofSchema), defaultValues: { code: '' } });
  const submit = useSubmit(form, async (proof) => {
    await confirmAddress(api, proof);
    await onConfirmed();
  });

  return (
    <>
      <Text ink="secondary">{t('profile.codeSent', { address })}</Text>
      <FormText
        control={form.control}
        name="code"
        label={t('profile.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ActionButton label={t('profile.confirm')} action={submit} />
    </>
  );
}
