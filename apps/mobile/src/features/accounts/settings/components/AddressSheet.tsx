import { zodResolver } from '@hookform/resolvers/zod';
import { addressChangeSchema } from '@mendalong/shared/contracts/account';
import type { Channel } from '@mendalong/shared/contracts/invites';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { changeAddress } from '#services/api/account.ts';
import { useStores } from '#store/hooks.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { AddressCodeStep } from './AddressCodeStep';
import { CurrentPasswordField } from './CurrentPasswordField';

interface Props {
  channel: Channel;
  onSaved: () => Promise<void>;
  onClose: () => void;
}

export function AddressSheet({ channel, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const kind = channel === 'email' ? 'email' : 'tel';
  const title = t(`profile.address.${channel}`);

  const form = useForm({
    resolver: zodResolver(addressChangeSchema),
    defaultValues: { channel, address: '', currentPassword: '' },
  });
  const submit = useSubmit(form, async (change) => {
    await changeAddress(api, change);
    setSentTo(change.address);
  });

  if (sentTo !== null) {
    return (
      <Sheet title={title} step="code" holdsInput onClose={onClose}>
        <AddressCodeStep address={sentTo} onConfirmed={onSaved} />
        <Button variant="plain" label={t('profile.startAgain')} onPress={() => setSentTo(null)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} holdsInput={form.formState.isDirty} onClose={onClose}>
      <FormText
        control={form.control}
        name="address"
        label={t(`profile.newAddress.${channel}`)}
        inputMode={kind}
        autoComplete={kind}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton label={t('common.continue')} action={submit} />
    </Sheet>
  );
}
