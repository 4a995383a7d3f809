import { zodResolver } from '@hookform/resolvers/zod';
import { alertNoteRequestSchema, type Alert } from '@mendalong/shared/contracts/alerts';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { addAlertNote, alertsQuery, resolveAlert } from '#services/api/alerts.ts';
import { refusalCode } from '#services/api/apiError.ts';
import { useCache, useProfile, useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { AlertBreaches } from './AlertBreaches';
import { AlertStep } from './AlertStep';

interface Props {
  enrolmentId: string;
  asOpened: Alert;
  onClose: () => void;
}

export function ResolveSheet({ enrolmentId, asOpened, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { user } = useProfile();
  const showToast = useToast();
  const markStale = useCache((cache) => cache.markStale);
  const alerts = usePagedData(alertsQuery(enrolmentId));
  const alert = alerts.data?.find(({ id }) => id === asOpened.id) ?? asOpened;
  // A breach that arrives during typing counts as seen only after the server has warned of it.
  const [wasWarned, setWarned] = useState(false);
  const [wasTooLate, setTooLate] = useState(false);
  // The nurse's own resolving does not count: its reply was lost, and sending it again succeeds.
  const isClosed = wasTooLate || (alert.state === 'resolved' && alert.handledByName !== user.name);
  const closing = alert.history
    .filter(({ kind }) => kind === 'resolved' || kind === 'recovered')
    .at(-1);

  async function resolve(note: string): Promise<void> {
    try {
      await resolveAlert(api, enrolmentId, wasWarned ? alert : asOpened, note);
    } catch (error) {
      if (refusalCode(error) === 'alert_resolved') return setTooLate(true);
      if (refusalCode(error) === 'unseen_breach') setWarned(true);
      throw error;
    }
    showToast(t('alerts.resolved'));
    onClose();
  }

  async function addNote(note: string): Promise<void> {
    await addAlertNote(api, enrolmentId, alert.id, note);
    showToast(t('alerts.noteAdded'));
    onClose();
  }

  const form = useForm({
    resolver: zodResolver(alertNoteRequestSchema),
    defaultValues: { note: '' },
  });
  useKeptTyping(form, `note on ${alert.id}`);
  const submit = useSubmit(form, ({ note }) =>
    (isClosed ? addNote(note) : resolve(note)).finally(markStale)
  );

  return (
    <Sheet title={t('alerts.resolveTitle')} holdsInput={form.formState.isDirty} onClose={onClose}>
      <AlertBreaches alert={alert} />
      <FormText
        control={form.control}
        name="note"
        label={t('alerts.note')}
        hint={t('records.noteIsShared')}
        multiline
      />
      {isClosed && (
        <Notice tone="info" message={t('alerts.closedMeanwhile')}>
          {closing && <AlertStep alert={alert} event={closing} />}
        </Notice>
      )}
      <ActionButton
        label={t(isClosed ? 'alerts.addNote' : 'alerts.confirmResolve')}
        action={submit}
      />
    </Sheet>
  );
}
