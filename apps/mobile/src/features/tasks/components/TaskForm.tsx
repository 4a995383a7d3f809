import { zodResolver } from '@hookform/resolvers/zod';
import { taskOutcomeSchema, type TaskOutcome } from '@mendalong/shared/contracts/tasks';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Button } from '../../../components/ui/Button';
import { FormText } from '../../../components/ui/formFields';
import { Stack } from '../../../components/ui/layout';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { useSubmit } from '../../../store/useSubmit';
import { SkipSheet } from './SkipSheet';

interface Props {
  onSettle: (outcome: TaskOutcome) => Promise<void>;
}

export function TaskForm({ onSettle }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSkipping, setSkipping] = useState(false);
  const form = useForm({
    resolver: zodResolver(taskOutcomeSchema),
    defaultValues: { state: 'done', note: '' },
  });
  const submit = useSubmit(form, onSettle);

  return (
    <Stack>
      <FormText control={form.control} name="note" label={t('task.note')} multiline />
      <ActionButton icon="checkmark" label={t('task.done')} action={submit} />
      <Button variant="tinted" label={t('task.skip')} onPress={() => setSkipping(true)} />
      {isSkipping && <SkipSheet onSkip={onSettle} onClose={() => setSkipping(false)} />}
      <LeaveGuard when={form.formState.isDirty && !submit.isBusy && !isSkipping} />
    </Stack>
  );
}
