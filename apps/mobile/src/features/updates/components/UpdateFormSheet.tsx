import { zodResolver } from '@hookform/resolvers/zod';
import {
  updateFormSchema,
  type SendUpdateRequest,
  type UpdateForm,
} from '@mendalong/shared/contracts/updates';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormChips, FormSwitch, FormText } from '#components/ui/formFields.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { PatientLanguageNotice } from '#features/people/components/PatientLanguageNotice.tsx';
import { useClientId } from '#hooks/useClientId.ts';
import { useCache } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useSubmit } from '#store/useSubmit.ts';

// The family reads an update only when staff choose so.
const EMPTY_FORM: UpdateForm = { audience: 'patient', body: '', isUrgent: false };

interface Props {
  /** Left out for an update to a whole list. */
  enrolmentId?: string;
  sendLabel: string;
  canSend?: boolean;
  send: (request: SendUpdateRequest) => Promise<void>;
  onClose: () => void;
  /** Says whom the update is for. */
  children: ReactNode;
}

export function UpdateFormSheet({
  enrolmentId,
  sendLabel,
  canSend = true,
  send,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const markStale = useCache((cache) => cache.markStale);
  const clientIdFor = useClientId();

  const form = useForm({ resolver: zodResolver(updateFormSchema), defaultValues: EMPTY_FORM });
  useKeptTyping(form, `update to ${enrolmentId ?? 'a list'}`);
  const submit = useSubmit(form, async (update) => {
    await send({ ...update, clientId: clientIdFor(update) });
    markStale();
    onClose();
  });

  return (
    <Sheet title={t('updates.compose')} holdsInput={form.formState.isDirty} onClose={onClose}>
      {children}
      <FormChips
        control={form.control}
        name="audience"
        label={t('updates.audience')}
        options={[
          { value: 'patient', label: t('updates.patientOnly') },
          { value: 'circle', label: t('updates.wholeCircle') },
        ]}
      />
      {enrolmentId && <PatientLanguageNotice enrolmentId={enrolmentId} />}
      <FormText
        control={form.control}
        name="body"
        label={t('updates.message')}
        hint={enrolmentId ? undefined : t('languages.sentAsTyped')}
        multiline
      />
      <FormSwitch
        control={form.control}
        name="isUrgent"
        title={t('followUps.urgent')}
        caption={t('followUps.urgentHint')}
      />
      <ActionButton label={sendLabel} disabled={!canSend} action={submit} />
    </Sheet>
  );
}
