import { zodResolver } from '@hookform/resolvers/zod';
import { resetCodeRequestSchema, type ResetCodeRequest } from '@mendalong/shared/contracts/codes';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { IconTile } from '#components/ui/Icon.tsx';
import { Masthead } from '#components/ui/Masthead.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { requestResetCode, signInOptionsQuery } from '#services/api/auth.ts';
import { useStores } from '#store/hooks.ts';
import { useServerData } from '#store/useServerData.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { NewPasswordStep } from '../components/NewPasswordStep';
import { NoCodeHelp } from '../components/NoCodeHelp';

export function ResetPasswordScreen({ route }: StaticScreenProps<ResetCodeRequest>): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const options = useServerData(signInOptionsQuery());
  const [asked, setAsked] = useState<ResetCodeRequest | null>(null);

  const form = useForm({
    resolver: zodResolver(resetCodeRequestSchema),
    defaultValues: route.params,
  });
  const submit = useSubmit(form, async (request) => {
    await requestResetCode(api, request);
    setAsked(request);
  });

  if (asked) {
    return (
      <Screen key="code">
        <NewPasswordStep
          identifier={asked.identifier}
          intro={t('signIn.reset.sent', asked)}
          submitLabel={t('signIn.reset.submit')}
        />
        <NoCodeHelp
          onResend={() => requestResetCode(api, asked)}
          changeLabel={t('signIn.reset.change')}
          onChange={() => setAsked(null)}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Masthead
        logo={<IconTile name="key-outline" size={72} />}
        title={t('signIn.reset.heading')}
        subtitle={t('signIn.reset.help')}
      />
      <FormText
        control={form.control}
        name="identifier"
        label={t(options.data?.offersSms ? 'signIn.identifier' : 'enrol.email')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        inputMode="email"
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton label={t('signIn.sendCode')} action={submit} />
    </Screen>
  );
}
