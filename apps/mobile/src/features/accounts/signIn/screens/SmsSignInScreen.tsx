import { zodResolver } from '@hookform/resolvers/zod';
import { smsCodeRequestSchema, type SmsCodeRequest } from '@mendalong/shared/contracts/codes';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { IconTile } from '#components/ui/Icon.tsx';
import { Masthead } from '#components/ui/Masthead.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { requestSmsCode } from '#services/api/auth.ts';
import { useStores } from '#store/hooks.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { NoCodeHelp } from '../components/NoCodeHelp';
import { SmsCodeStep } from '../components/SmsCodeStep';

export function SmsSignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const [asked, setAsked] = useState<SmsCodeRequest | null>(null);

  const form = useForm({
    resolver: zodResolver(smsCodeRequestSchema),
    defaultValues: { phone: '' },
  });
  const submit = useSubmit(form, async (request) => {
    await requestSmsCode(api, request);
    setAsked(request);
  });

  if (asked) {
    return (
      <Screen key="code">
        <SmsCodeStep phone={asked.phone} />
        <NoCodeHelp
          onResend={() => requestSmsCode(api, asked)}
          changeLabel={t('signIn.sms.change')}
          onChange={() => setAsked(null)}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Masthead
        logo={<IconTile name="chatbubble-ellipses-outline" size={72} />}
        title={t('signIn.sms.heading')}
        subtitle={t('signIn.sms.help')}
      />
      <FormText
        control={form.control}
        name="phone"
        label={t('enrol.phone')}
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton label={t('signIn.sendCode')} action={submit} />
    </Screen>
  );
}
