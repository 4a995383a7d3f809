import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@mendalong/shared/contracts/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../components/ui/Toast';
import { useLeaving } from '../../../components/ui/useLeaving';
import { changePassword } from '../../../services/api/account';
import { useStores } from '../../../store/hooks';
import { useSubmit } from '../../../store/useSubmit';
import { NewPasswordField } from '../../signIn/components/NewPasswordField';
import { CurrentPasswordField } from '../components/CurrentPasswordField';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLeaving, leave } = useLeaving();
  const showToast = useToast();
  const { api } = useStores();

  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submit = useSubmit(form, async (change) => {
    await changePassword(api, change);
    showToast(t('profile.passwordChanged'));
    leave();
  });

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
      <LeaveGuard when={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}
