import { zodResolver } from '@hookform/resolvers/zod';
import { inviteLookupSchema } from '@mendalong/shared/contracts/invites';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { previewInvite } from '#services/api/invites.ts';
import { useSession, useStores } from '#store/hooks.ts';
import { useSubmit } from '#store/useSubmit.ts';

export function InviteCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const setInviteCode = useSession((session) => session.setInviteCode);

  const form = useForm({ resolver: zodResolver(inviteLookupSchema), defaultValues: { code: '' } });
  const submit = useSubmit(form, async ({ code }) => {
    // Checked here first, so that a mistyped code stays in its field to be corrected.
    await previewInvite(api, code);
    setInviteCode(code);
  });

  return (
    <Screen>
      <Text variant="heading">{t('join.codeHeading')}</Text>
      <FormText
        control={form.control}
        name="code"
        label={t('join.code')}
        hint={t('join.codeHelp')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton label={t('common.continue')} action={submit} />
    </Screen>
  );
}
