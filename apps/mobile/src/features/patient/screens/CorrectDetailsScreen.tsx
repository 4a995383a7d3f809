import { zodResolver } from '@hookform/resolvers/zod';
import {
  correctDetailsRequestSchema,
  type PatientDetail,
} from '@mendalong/shared/contracts/enrolments';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { PendingScreen, Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../components/ui/Toast';
import { useLeaving } from '../../../components/ui/useLeaving';
import { correctDetails, patientDetailQuery } from '../../../services/api/enrolments';
import { useProfile, useStores } from '../../../store/hooks';
import { useKeptTyping } from '../../../store/useKeptTyping';
import { useServerData } from '../../../store/useServerData';
import { useSubmit } from '../../../store/useSubmit';
import { ContactFields } from '../../enrol/components/ContactFields';
import { IdentityFields } from '../../enrol/components/IdentityFields';
import { LanguageField } from '../../enrol/components/LanguageField';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function CorrectDetailsScreen({ route }: Props): ReactElement {
  const detail = useServerData(patientDetailQuery(route.params.enrolmentId));
  if (!detail.data) return <PendingScreen source={detail} />;
  return <CorrectDetailsForm patient={detail.data} />;
}

function CorrectDetailsForm({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const { isLeaving, leave } = useLeaving();
  const showToast = useToast();
  const { api } = useStores();
  const { country } = useProfile().provider;

  const form = useForm({
    resolver: zodResolver(correctDetailsRequestSchema),
    values: {
      name: patient.name,
      dateOfBirth: patient.dateOfBirth,
      recordNumber: patient.recordNumber ?? '',
      language: patient.language,
      email: patient.email ?? '',
      phone: formatPhone(patient.phone ?? '', country),
    },
    // Untouched fields follow a colleague's correction, which saving would otherwise undo.
    resetOptions: { keepDirtyValues: true },
  });
  useKeptTyping(form, `details of ${patient.enrolmentId}`);
  const submit = useSubmit(form, async (details) => {
    await correctDetails(api, patient.enrolmentId, details);
    showToast(t('patient.corrected'));
    leave();
  });

  return (
    <Screen>
      <FormProvider {...form}>
        <IdentityFields />
        <ContactFields />
        <Text variant="small" ink="secondary">
          {t(patient.status === 'invited' ? 'patient.addressEndsInvite' : 'patient.addressSignsIn')}
        </Text>
        <LanguageField label={t('enrol.language')} />
      </FormProvider>
      <ActionButton label={t('patient.saveDetails')} action={submit} />
      <LeaveGuard when={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}
