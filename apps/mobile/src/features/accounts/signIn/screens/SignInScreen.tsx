import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema } from '@mendalong/shared/contracts/auth';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Logo } from '#components/ui/Logo.tsx';
import { Masthead } from '#components/ui/Masthead.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { UrgentUnsentNotice } from '#features/help/components/UrgentUnsentNotice.tsx';
import { DeletionRequestedNotice } from '#features/privacy/deletion/components/DeletionRequestedNotice.tsx';
import { useOpenPrivacyPolicy } from '#features/privacy/useOpenPrivacyPolicy.ts';
import { logIn, signInOptionsQuery } from '#services/api/auth.ts';
import { useSession } from '#store/hooks.ts';
import { useServerData } from '#store/useServerData.ts';
import { LanguageButtons } from '../components/LanguageButtons';
import { useSignIn } from '../useSignIn';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = useServerData(signInOptionsQuery());
  const hasExpired = useSession((session) => session.hasExpired);
  const invite = useSession((session) => session.provenInvite);
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  const form = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { identifier: invite?.hasAccount ? invite.address : '', password: '' },
  });
  const { submit, questionSheet } = useSignIn(form, logIn);

  return (
    <Screen>
      <UrgentUnsentNotice />
      <LanguageButtons />
      <Masthead
        logo={<Logo size={72} />}
        title={t('signIn.welcome')}
        subtitle={t('signIn.tagline')}
      />
      <DeletionRequestedNotice />
      {hasExpired && <Notice tone="info" message={t('signIn.expired')} />}
      {invite && <Notice tone="info" message={t('signIn.inviteWaiting')} />}
      <FormText
        control={form.control}
        name="identifier"
        label={t('signIn.identifier')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        secureTextEntry
        returnKeyType="go"
        onSubmitEditing={() => submit.run()}
      />
      <Stack $gap="xxs">
        <ActionButton label={t('signIn.submit')} action={submit} />
        <Button
          variant="plain"
          label={t('signIn.reset.open')}
          onPress={() =>
            navigation.navigate('ResetPassword', { identifier: form.getValues('identifier') })
          }
        />
        {options.data?.offersSms && (
          <Button
            variant="tinted"
            icon="chatbubble-ellipses-outline"
            label={t('signIn.sms.open')}
            onPress={() => navigation.navigate('SmsSignIn')}
          />
        )}
      </Stack>
      <Card>
        <Text centered>{t('signIn.firstTime')}</Text>
        <Button
          variant="tinted"
          label={t('signIn.haveCode')}
          onPress={() => navigation.navigate('InviteCode')}
        />
      </Card>
      <Button variant="plain" label={t('account.privacyPolicy')} onPress={openPrivacyPolicy} />
      {questionSheet}
    </Screen>
  );
}
