import { zodResolver } from '@hookform/resolvers/zod';
import { alertNoteRequestSchema, type Alert } from '@mendalong/shared/contracts/alerts';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { addAlertNote, resolveAlerts } from '#services/api/alerts.ts';
import { refusalCode } from '#services/api/apiError.ts';
import { useCache, useProfile, useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { useChosenAlerts } from '../useChosenAlerts';
import { AlertsSheet } from './AlertsSheet';

interface Props {
  enrolmentId: string;
  asOpened: Alert[];
  onClose: () => void;
}

export function ResolveSheet({ enrolmentId, asOpened, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { user } = useProfile();
  const showToast = useToast();
  const markStale = useCache((cache) => cache.markStale);
  const alerts = useChosenAlerts(enrolmentId, asOpened, onClose);
  const { chosen } = alerts;
  const [refusedIds, setRefusedIds] = useState<string[]>([]);
  // The nurse's own resolving does not count: its reply was lost, and sending it again succeeds.
  const closed = chosen.filter(
    ({ id, state, handledByName }) =>
      refusedIds.includes(id) || (state === 'resolved' && handledByName !== user.name)
  );
  const count = chosen.length - closed.length;
  const isAllClosed = closed.length > 0 && count === 0;

  async function resolve(note: string): Promise<void> {
    try {
      await alerts.send(
        (seen) => resolveAlerts(api, enrolmentId, seen, note),
        t('alerts.resolved', { count })
      );
    } catch (error) {
      if (refusalCode(error) !== 'alert_resolved') throw error;
      setRefusedIds([...refusedIds, ...chosen.map(({ id }) => id)]);
    }
  }

  async function addNote(note: string): Promise<void> {
    for (const { id } of closed) await addAlertNote(api, enrolmentId, id, note);
    markStale();
    showToast(t('alerts.noteAdded'));
    onClose();
  }

  const form = useForm({
    resolver: zodResolver(alertNoteRequestSchema),
    defaultValues: { note: '' },
  });
  useKeptTyping(form, `note on the alerts of ${enrolmentId}`);
  const submit = useSubmit(form, ({ note }) => (isAllClosed ? addNote(note) : resolve(note)));

  return (
    <AlertsSheet
      title={t('alerts.resolveTitle', { count: asOpened.length })}
      alerts={alerts}
      holdsInput={form.formState.isDirty}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="note"
        label={t('alerts.note')}
        hint={t('records.noteIsShared')}
        multiline
      />
      {closed.length > 0 && (
        <Notice tone="info" message={t('alerts.closedMeanwhile', { count: closed.length })} />
      )}
      <ActionButton
        label={isAllClosed ? t('alerts.addNote') : t('alerts.confirmResolve', { count })}
        disabled={chosen.length === 0}
        action={submit}
      />
    </AlertsSheet>
  );
}
