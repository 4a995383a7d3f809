import { zodResolver } from '@hookform/resolvers/zod';
import { redeemRequestSchema, type InvitePurpose } from '@mendalong/shared/contracts/invites';
import { formatAddress } from '@mendalong/shared/rules/phoneNumbers';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { FormName } from '#components/ui/formFields.tsx';
import { Text } from '#components/ui/Text.tsx';
import { NewPasswordField } from '#features/accounts/signIn/components/NewPasswordField.tsx';
import { redeemInvite } from '#services/api/invites.ts';
import { useSession, useStores } from '#store/hooks.ts';
import type { ProvenInvite } from '#store/session.ts';
import { useSubmit } from '#store/useSubmit.ts';

interface Props {
  purpose: InvitePurpose;
  proven: ProvenInvite;
}

export function PasswordStep({ purpose, proven }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const begin = useSession((session) => session.begin);
  const language = useSession((session) => session.chosenLanguage);
  const signInToAccept = useSession((session) => session.signInToAccept);
  const { code, dateOfBirth, name, address } = proven;

  const form = useForm({
    resolver: zodResolver(redeemRequestSchema),
    defaultValues: { code, dateOfBirth, name, password: '' },
  });
  const submit = useSubmit(form, async (request) =>
    begin(await redeemInvite(api, { ...request, language }))
  );

  return (
    <Card $gap="md">
      <Text variant="subheading">{t('join.passwordHeading')}</Text>
      <Text ink="secondary">{t('join.signsInWith', { address: formatAddress(address) })}</Text>
      {purpose === 'carer' && (
        <FormName
          control={form.control}
          name="name"
          label={t('join.ownName')}
          autoComplete="name"
        />
      )}
      <NewPasswordField
        control={form.control}
        name="password"
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton label={t('join.submit')} action={submit} />
      {purpose === 'carer' && (
        <Button variant="plain" label={t('join.haveAccount')} onPress={signInToAccept} />
      )}
    </Card>
  );
}
