import { zodResolver } from '@hookform/resolvers/zod';
import { taskOutcomeSchema, type TaskOutcome } from '@mendalong/shared/contracts/tasks';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Chips } from '../../../components/ui/Chips';
import { FormText } from '../../../components/ui/formFields';
import { Sheet } from '../../../components/ui/Sheet';
import { useSubmit } from '../../../store/useSubmit';

interface Props {
  onSkip: (outcome: TaskOutcome) => Promise<void>;
  onClose: () => void;
}

export function SkipSheet({ onSkip, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(taskOutcomeSchema),
    defaultValues: { state: 'skipped', note: '' },
  });
  const note = useWatch({ control: form.control, name: 'note' });
  const submit = useSubmit(form, onSkip);
  const usualReasons = Object.values(t('task.skipReasons', { returnObjects: true }));

  return (
    <Sheet title={t('task.skipTitle')} holdsInput={note !== ''} onClose={onClose}>
      <Chips
        label={t('task.skipTitle')}
        options={usualReasons.map((reason) => ({ value: reason, label: reason }))}
        value={note}
        onChange={(reason) => form.setValue('note', reason, { shouldValidate: true })}
      />
      <FormText control={form.control} name="note" label={t('task.skipReason')} multiline />
      <ActionButton label={t('task.confirmSkip')} action={submit} />
    </Sheet>
  );
}
