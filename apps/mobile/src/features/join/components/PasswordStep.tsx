import { zodResolver } from '@hookform/resolvers/zod';
import { redeemRequestSchema, type InviteProof } from '@mendalong/shared/contracts/invites';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Card } from '../../../components/ui/Card';
import { FormText } from '../../../components/ui/formFields';
import { Text } from '../../../components/ui/Text';
import { redeemInvite } from '../../../services/api/invites';
import { useSession, useStores } from '../../../store/hooks';
import { useSubmit } from '../../../store/useSubmit';

export function PasswordStep({ proof }: { proof: InviteProof }): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const begin = useSession((session) => session.begin);

  const form = useForm({
    resolver: zodResolver(redeemRequestSchema),
    defaultValues: { ...proof, password: '' },
  });
  const submit = useSubmit(form, async (request) => begin(await redeemInvite(api, request)));

  return (
    <Card $gap="md">
      <Text variant="subheading">{t('join.passwordHeading')}</Text>
      <FormText
        control={form.control}
        name="password"
        label={t('join.newPassword')}
        hint={t('join.passwordHint')}
        autoComplete="new-password"
        secureTextEntry
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton label={t('join.submit')} action={submit} />
    </Card>
  );
}
