import { zodResolver } from '@hookform/resolvers/zod';
import type {
  EnrolmentMatches,
  EnrolRequest,
  PatientDetail,
} from '@mendalong/shared/contracts/enrolments';
import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import { StackActions } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { FormDate, FormSelect } from '#components/ui/formFields.tsx';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useDoubleCheck, type Doubt } from '#components/ui/useDoubleCheck.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { InviteAddressFields } from '#features/people/components/InviteAddressFields.tsx';
import { LanguageField } from '#features/people/components/LanguageField.tsx';
import { useDateDoubts } from '#features/people/useDateDoubts.ts';
import { refusalCode } from '#services/api/apiError.ts';
import { enrolPatient, findMatches } from '#services/api/enrolments.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { usePhoneDate } from '#store/usePhoneDate.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { enrolFormSchema, NO_TARGETS, onlyPathwayId } from '../typedEnrolment';
import { AssigneeField } from './AssigneeField';
import { IdentityFields } from './IdentityFields';
import { MatchingEpisodes } from './MatchingEpisodes';
import { MissingLanguageNotice } from './MissingLanguageNotice';
import { PathwayFields } from './PathwayFields';

interface Props {
  pathways: PathwaySummary[];
  /** A patient who is being enrolled again. The same details let them keep their account. */
  returning?: PatientDetail;
  /** The patient just enrolled. The next one keeps what a theatre list has in common. */
  previous?: EnrolRequest;
  /** With this, the form offers to go on to another patient. */
  onEnrolAnother?: (enrolled: EnrolRequest) => void;
}

export function EnrolForm({ pathways, returning, previous, onEnrolAnother }: Props): ReactElement {
  const { t } = useTranslation();
  const { isLeaving, leave } = useLeaving();
  const showToast = useToast();
  const { api } = useStores();
  const { user, provider } = useProfile();
  const today = usePhoneDate();
  const doubleCheck = useDoubleCheck(t('doubleCheck.enrol'));
  const { aboutBirth, aboutStart } = useDateDoubts();
  const [isTaken, setTaken] = useState(false);
  const wantsAnother = useRef(false);

  const form = useForm({
    resolver: zodResolver(enrolFormSchema(pathways, user)),
    defaultValues: {
      name: returning?.name ?? '',
      dateOfBirth: returning?.dateOfBirth ?? '',
      recordNumber: returning?.recordNumber ?? '',
      language: returning?.language ?? user.language,
      channel: previous?.channel ?? 'email',
      email: returning?.email ?? '',
      phone: formatPhone(returning?.phone ?? '', provider.country),
      pathwayId: previous?.pathwayId ?? onlyPathwayId(pathways),
      assigneeId: previous?.assigneeId ?? user.id,
      startDate: previous?.startDate ?? today,
      typedTime: '',
      options: {},
      typedTargets: NO_TARGETS,
    },
  });
  useKeptTyping(form, returning ? `new episode after ${returning.enrolmentId}` : 'new patient');
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const assignee = useController({ control, name: 'assigneeId' });

  function aboutMatches({ isReturning, episodes }: EnrolmentMatches): Doubt | null {
    if (episodes.length === 0) return null;
    return {
      message: t(isReturning ? 'doubleCheck.onPathway' : 'doubleCheck.namesake'),
      evidence: <MatchingEpisodes episodes={episodes} />,
    };
  }

  const submit = useSubmit(form, async (request) => {
    const matches = await findMatches(api, request);
    const isBirthOnRecord = request.dateOfBirth === returning?.dateOfBirth;
    const isMeant = await doubleCheck.ask([
      aboutMatches(matches),
      isBirthOnRecord ? null : aboutBirth(request.dateOfBirth, 'patient'),
      aboutStart(request.startDate),
    ]);
    if (!isMeant) return;

    // The language that the form opened on must not replace one that the patient chose.
    const language = matches.isReturning && !dirtyFields.language ? undefined : request.language;
    const enrolled = await enrolPatient(api, { ...request, language }).catch((error: unknown) => {
      setTaken(refusalCode(error)?.endsWith('_taken') === true);
      throw error;
    });
    if (wantsAnother.current) {
      onEnrolAnother?.(request);
      return;
    }
    showToast(t('enrol.enrolled', { name: request.name }));
    leave(StackActions.replace('PatientDetail', enrolled));
  });

  function enrolThenOpenRecord(): void {
    wantsAnother.current = false;
    submit.run();
  }

  function enrolThenClear(): void {
    wantsAnother.current = true;
    submit.run();
  }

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
      <PathwayFields pathways={pathways} />
      <AssigneeField
        value={assignee.field.value}
        error={assignee.fieldState.error?.message}
        onChange={assignee.field.onChange}
      />
      <InviteAddressFields preferredChannel={previous?.channel} />
      <LanguageField label={t('enrol.language')} />
      <MissingLanguageNotice pathways={pathways} />
      {isTaken && !returning && <Notice tone="info" message={t('enrol.returningHelp')} />}
      <ActionButton label={t('enrol.submit')} action={{ ...submit, run: enrolThenOpenRecord }} />
      {onEnrolAnother && (
        <Button
          variant="tinted"
          label={t('enrol.another')}
          disabled={submit.isBusy}
          onPress={enrolThenClear}
        />
      )}
      {doubleCheck.sheet}
      <LeaveGuard when={isDirty && !isLeaving} />
    </FormProvider>
  );
}
