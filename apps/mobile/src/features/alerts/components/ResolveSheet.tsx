import { zodResolver } from '@hookform/resolvers/zod';
import { resolveAlertRequestSchema, type Alert } from '@mendalong/shared/contracts/alerts';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { FormText } from '../../../components/ui/formFields';
import { Sheet } from '../../../components/ui/Sheet';
import { useToast } from '../../../components/ui/Toast';
import { resolveAlert } from '../../../services/api/alerts';
import { refusalCode } from '../../../services/api/apiError';
import { useCache, useStores } from '../../../store/hooks';
import { useKeptTyping } from '../../../store/useKeptTyping';
import { useSubmit } from '../../../store/useSubmit';
import { AlertBreaches } from './AlertBreaches';

const noteFormSchema = resolveAlertRequestSchema.pick({ note: true });

interface Props {
  enrolmentId: string;
  alert: Alert;
  onClose: () => void;
}

export function ResolveSheet({ enrolmentId, alert, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const showToast = useToast();
  const markStale = useCache((cache) => cache.markStale);
  // A breach that slips in while the nurse is typing counts as seen only once they were told of it.
  const [asOpened] = useState(alert);
  const [wasWarned, setWarned] = useState(false);

  const form = useForm({ resolver: zodResolver(noteFormSchema), defaultValues: { note: '' } });
  useKeptTyping(form, `note on ${alert.id}`);
  const submit = useSubmit(form, async ({ note }) => {
    try {
      await resolveAlert(api, enrolmentId, wasWarned ? alert : asOpened, note);
    } catch (error) {
      if (refusalCode(error) === 'unseen_breach') setWarned(true);
      throw error;
    } finally {
      markStale();
    }
    showToast(t('alerts.resolved'));
    onClose();
  });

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
      <ActionButton label={t('alerts.confirmResolve')} action={submit} />
    </Sheet>
  );
}
