import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema } from '@mendalong/shared/contracts/auth';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { logIn, logOut } from '#services/api/auth.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useSubmit } from '#store/useSubmit.ts';

/** The server checks the password as a sign-in, so wrong guesses count towards the account's lock. */
export function PasswordUnlock(): ReactElement {
  const { t } = useTranslation();
  const { api, appLock } = useStores();
  const { user, provider } = useProfile();
  const form = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { identifier: user.email ?? user.phone ?? '', password: '' },
  });

  const submit = useSubmit(form, async (request) => {
    const reply = await logIn(api, { ...request, providerId: provider.id });
    if (reply.outcome !== 'signed_in') return;
    logOut(api, reply.token).catch(() => {
      // The spare sign-in is kept nowhere, and runs out by itself.
    });
    if (reply.profile.user.id !== user.id) return;
    appLock.getState().unlock();
    await appLock.getState().notePassword();
  });

  return (
    <Stack>
      <FormText
        control={form.control}
        name="password"
        label={t('signIn.password')}
        // A phone with no passcode would fill a saved password in for anyone.
        autoComplete="off"
        secureTextEntry
        returnKeyType="go"
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton label={t('appLock.unlockWithPassword')} action={submit} />
      <Text variant="small" ink="secondary" centered>
        {t('appLock.forgotten')}
      </Text>
    </Stack>
  );
}
