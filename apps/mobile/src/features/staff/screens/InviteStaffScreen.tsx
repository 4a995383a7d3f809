import { zodResolver } from '@hookform/resolvers/zod';
import { staffInviteSchema } from '@mendalong/shared/contracts/staff';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Field } from '#components/ui/Field.tsx';
import { FormDate, FormName } from '#components/ui/formFields.tsx';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useDoubleCheck } from '#components/ui/useDoubleCheck.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { InviteAddressFields } from '#features/people/components/InviteAddressFields.tsx';
import { LanguageField } from '#features/people/components/LanguageField.tsx';
import { useDateDoubts } from '#features/people/useDateDoubts.ts';
import { inviteStaff } from '#services/api/staff.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { RoleChoices } from '../components/RoleChoices';

const WORKING_AGE_BIRTH_DATE = '1985-01-01';

export function InviteStaffScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { language } = useProfile().user;
  const { isLeaving, leave } = useLeaving();
  const showToast = useToast();
  const doubleCheck = useDoubleCheck(t('doubleCheck.invite'));
  const { aboutBirth } = useDateDoubts();

  const form = useForm({
    resolver: zodResolver(staffInviteSchema),
    defaultValues: {
      name: '',
      dateOfBirth: '',
      role: 'staff',
      channel: 'email',
      email: '',
      phone: '',
      language,
    },
  });
  useKeptTyping(form, 'new member of staff');
  const { control } = form;
  const { field: role } = useController({ control, name: 'role' });

  const submit = useSubmit(form, async (invite) => {
    if (!(await doubleCheck.ask([aboutBirth(invite.dateOfBirth, 'staff')]))) return;
    const invited = await inviteStaff(api, invite);
    showToast(t('staff.invited', { name: invite.name }));
    leave(StackActions.replace('StaffMember', invited));
  });

  return (
    <Screen>
      <FormName control={control} name="name" label={t('enrol.name')} autoComplete="off" />
      <FormDate
        control={control}
        name="dateOfBirth"
        label={t('enrol.dateOfBirth')}
        hint={t('staff.birthDateHint')}
        opensAt={WORKING_AGE_BIRTH_DATE}
      />
      <Field label={t('staff.role')}>
        <RoleChoices value={role.value} onChange={role.onChange} />
      </Field>
      <FormProvider {...form}>
        <InviteAddressFields />
        <LanguageField label={t('staff.language')} />
      </FormProvider>
      <ActionButton label={t('staff.sendInvite')} action={submit} />
      {doubleCheck.sheet}
      <LeaveGuard when={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}
