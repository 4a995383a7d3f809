import { zodResolver } from '@hookform/resolvers/zod';
import { nameChangeSchema } from '@mendalong/shared/contracts/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormName } from '#components/ui/formFields.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { changeName } from '#services/api/account.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useSubmit } from '#store/useSubmit.ts';

interface Props {
  onSaved: () => Promise<void>;
  onClose: () => void;
}

export function NameSheet({ onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { user } = useProfile();

  const form = useForm({
    resolver: zodResolver(nameChangeSchema),
    defaultValues: { name: user.name },
  });
  const submit = useSubmit(form, async (change) => {
    await changeName(api, change);
    await onSaved();
  });

  return (
    <Sheet title={t('profile.name')} holdsInput={form.formState.isDirty} onClose={onClose}>
      <FormName
        control={form.control}
        name="name"
        label={t('enrol.name')}
        autoComplete="name"
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton label={t('common.save')} action={submit} />
    </Sheet>
  );
}
