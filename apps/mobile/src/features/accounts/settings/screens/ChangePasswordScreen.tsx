import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@mendalong/shared/contracts/account';
import { formatAddress } from '@mendalong/shared/rules/phoneNumbers';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { NewPasswordField } from '#features/accounts/signIn/components/NewPasswordField.tsx';
import { NewPasswordStep } from '#features/accounts/signIn/components/NewPasswordStep.tsx';
import { NoCodeHelp } from '#features/accounts/signIn/components/NoCodeHelp.tsx';
import { changePassword } from '#services/api/account.ts';
import { requestResetCode } from '#services/api/auth.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { CurrentPasswordField } from '../components/CurrentPasswordField';
import { ForgotPasswordButton } from '../components/ForgotPasswordButton';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLeaving, leave } = useLeaving();
  const showToast = useToast();
  const { api } = useStores();
  const { provider } = useProfile();
  const [codeSentTo, setCodeSentTo] = useState<string | null>(null);

  function finish(): void {
    showToast(t('profile.passwordChanged'));
    leave();
  }

  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submit = useSubmit(form, async (change) => {
    await changePassword(api, change);
    finish();
  });

  if (codeSentTo !== null) {
    return (
      <Screen key="code">
        <NewPasswordStep
          identifier={codeSentTo}
          providerId={provider.id}
          intro={t('signIn.reset.sentToOwn', {
            address: formatAddress(codeSentTo, provider.country),
          })}
          submitLabel={t('profile.savePassword')}
          onSaved={finish}
        />
        <NoCodeHelp
          onResend={() => requestResetCode(api, { identifier: codeSentTo })}
          changeLabel={t('signIn.reset.anotherWay')}
          onChange={() => setCodeSentTo(null)}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Text ink="secondary">{t('profile.passwordIntro')}</Text>
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton label={t('profile.savePassword')} action={submit} />
      <ForgotPasswordButton onCodeSent={setCodeSentTo} />
      <LeaveGuard when={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}
