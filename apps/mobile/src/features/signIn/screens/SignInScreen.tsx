import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema } from '@mendalong/shared/contracts/auth';
import type { Branding } from '@mendalong/shared/contracts/profile';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Button } from '../../../components/ui/Button';
import { FormText } from '../../../components/ui/formFields';
import { Stack } from '../../../components/ui/layout';
import { Logo } from '../../../components/ui/Logo';
import { Masthead } from '../../../components/ui/Masthead';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { logIn } from '../../../services/api/auth';
import { useSession, useStores } from '../../../store/hooks';
import { useSubmit } from '../../../store/useSubmit';
import { ProviderSheet } from '../components/ProviderSheet';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useStores();
  const begin = useSession((session) => session.begin);
  const hasExpired = useSession((session) => session.hasExpired);
  const [providers, setProviders] = useState<Branding[] | null>(null);

  const form = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { identifier: '', password: '' },
  });
  const submit = useSubmit(form, async (request) => {
    form.setValue('providerId', undefined);
    const reply = await logIn(api, request);
    if (reply.outcome === 'choose_provider') setProviders(reply.providers);
    else await begin(reply);
  });
  const submitAt = (providerId: string): void => {
    setProviders(null);
    form.setValue('providerId', providerId);
    submit.run();
  };

  return (
    <Screen>
      <Masthead
        logo={<Logo size={72} />}
        title={t('signIn.welcome')}
        subtitle={t('signIn.tagline')}
      />
      {hasExpired && <Notice tone="info" message={t('signIn.expired')} />}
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
      <ActionButton label={t('signIn.submit')} action={submit} />
      <Stack>
        <Text variant="small" ink="secondary" centered>
          {t('signIn.firstTime')}
        </Text>
        <Button
          variant="tinted"
          label={t('signIn.haveCode')}
          onPress={() => navigation.navigate('InviteCode')}
        />
      </Stack>
      {providers && (
        <ProviderSheet
          providers={providers}
          onChoose={submitAt}
          onClose={() => setProviders(null)}
        />
      )}
    </Screen>
  );
}
