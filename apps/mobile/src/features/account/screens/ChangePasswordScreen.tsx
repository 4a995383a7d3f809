import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@mendalong/shared/contracts/account';
import { formatAddress } from '@mendalong/shared/rules/phoneNumbers';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../components/ui/Toast';
import { useLeaving } from '../../../components/ui/useLeaving';
import { changePassword } from '../../../services/api/account';
import { requestResetCode } from '../../../services/api/auth';
import { useProfile, useStores } from '../../../store/hooks';
import { useSubmit } from '../../../store/useSubmit';
import { NewPasswordField } from '../../signIn/components/NewPasswordField';
import { NewPasswordStep } from '../../signIn/components/NewPasswordStep';
import { NoCodeHelp } from '../../signIn/components/NoCodeHelp';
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
