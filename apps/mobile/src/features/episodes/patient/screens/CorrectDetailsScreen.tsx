import type { PatientDetail, PersonalDetails } from '@mendalong/shared/contracts/enrolments';
import {
  clashingFields,
  detailsAsShown,
  withFieldsFrom,
  type DetailField,
} from '@mendalong/shared/rules/corrections';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useDoubleCheck, type Doubt } from '#components/ui/useDoubleCheck.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { IdentityFields } from '#features/episodes/enrolling/components/IdentityFields.tsx';
import { ContactFields } from '#features/people/components/ContactFields.tsx';
import { LanguageField } from '#features/people/components/LanguageField.tsx';
import { useDateDoubts } from '#features/people/useDateDoubts.ts';
import { useFormat } from '#localization/useFormat.ts';
import {
  correctDetails,
  fetchPatientDetail,
  patientDetailQuery,
} from '#services/api/enrolments.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useServerData } from '#store/useServerData.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { useDetailsForm } from '../useDetailsForm';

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
  const format = useFormat();
  const form = useDetailsForm(patient);
  const doubleCheck = useDoubleCheck(t('doubleCheck.save'));
  const { aboutBirth } = useDateDoubts();

  function aboutClash(field: DetailField, latest: PersonalDetails): Doubt {
    const values = {
      ...latest,
      dateOfBirth: format.date(latest.dateOfBirth),
      language: t(`enrol.languages.${latest.language}`),
    };
    const key = values[field] === '' ? 'doubleCheck.removed' : 'doubleCheck.changed';
    return { message: t(key, { detail: t(`doubleCheck.details.${field}`), value: values[field] }) };
  }

  const submit = useSubmit(form, async ({ seen, ...typed }) => {
    const latest = detailsAsShown(await fetchPatientDetail(api, patient.enrolmentId), country);
    const clashes = clashingFields(seen, detailsAsShown(typed, country), latest);
    const isMeant = await doubleCheck.ask([
      ...clashes.map((field) => aboutClash(field, latest)),
      typed.dateOfBirth === seen.dateOfBirth ? null : aboutBirth(typed.dateOfBirth, 'patient'),
    ]);
    if (!isMeant) return;

    const nowSeen = withFieldsFrom(seen, latest, clashes);
    await correctDetails(api, patient.enrolmentId, { ...typed, seen: nowSeen });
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
      {doubleCheck.sheet}
      <LeaveGuard when={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}
