import { zodResolver } from '@hookform/resolvers/zod';
import { enrolRequestSchema } from '@mendalong/shared/contracts/enrolments';
import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { FormDate, FormSelect } from '../../../components/ui/formFields';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { useToast } from '../../../components/ui/Toast';
import { useLeaving } from '../../../components/ui/useLeaving';
import { enrolPatient } from '../../../services/api/enrolments';
import { useProfile, useStores } from '../../../store/hooks';
import { useKeptTyping } from '../../../store/useKeptTyping';
import { usePhoneDate } from '../../../store/usePhoneDate';
import { useSubmit } from '../../../store/useSubmit';
import { IdentityFields } from './IdentityFields';
import { InviteAddressFields } from './InviteAddressFields';
import { LanguageField } from './LanguageField';

export function EnrolForm({ pathways }: { pathways: PathwaySummary[] }): ReactElement {
  const { t } = useTranslation();
  const { isLeaving, leave } = useLeaving();
  const showToast = useToast();
  const { api } = useStores();
  const { user } = useProfile();
  const today = usePhoneDate();

  const form = useForm({
    resolver: zodResolver(enrolRequestSchema),
    defaultValues: {
      name: '',
      dateOfBirth: '',
      recordNumber: '',
      language: user.language,
      channel: 'email',
      email: '',
      phone: '',
      pathwayId: pathways.length === 1 ? pathways[0]?.id : '',
      startDate: today,
    },
  });
  useKeptTyping(form, 'new patient');
  const { control } = form;

  const submit = useSubmit(form, async (request) => {
    const enrolled = await enrolPatient(api, request);
    showToast(t('enrol.enrolled', { name: request.name }));
    leave(StackActions.replace('PatientDetail', enrolled));
  });

  return (
    <FormProvider {...form}>
      <IdentityFields />
      <FormSelect
        control={control}
        name="pathwayId"
        label={t('enrol.pathway')}
        options={pathways.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormDate
        control={control}
        name="startDate"
        label={t('enrol.startDate')}
        hint={t('enrol.startDateHint')}
        opensAt={today}
      />
      <InviteAddressFields />
      <LanguageField />
      <ActionButton label={t('enrol.submit')} action={submit} />
      <LeaveGuard when={form.formState.isDirty && !isLeaving} />
    </FormProvider>
  );
}
