import type { Measurement } from '@mendalong/shared/contracts/measurements';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { ConfirmButton } from '#components/ui/ConfirmButton.tsx';
import { Stack } from '#components/ui/layout.ts';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useAction } from '#store/useAction.ts';
import { useEntryForm, type EntryFormOptions } from '../useEntryForm';
import { useEntryWriter } from '../useEntryWriter';
import { EntryFacts } from './EntryFacts';
import { EntryFields } from './EntryFields';

export function EntryForm({ type, original, onFinished }: EntryFormOptions): ReactElement {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const writer = useEntryWriter();
  const { control, isDirty, isSaving, save, followUp } = useEntryForm({
    type,
    original,
    onFinished,
  });
  const remove = useAction(async (entry: Measurement) => {
    await writer.remove(entry);
    onFinished?.();
  });

  return (
    <Stack $gap="md">
      {!original && <EntryFacts type={type} />}
      <EntryFields key={type} type={type} control={control} />
      <ActionButton
        label={t(original ? 'entry.saveChanges' : 'entry.save')}
        disabled={original !== undefined && !isDirty}
        action={save}
      />
      {original && (
        <ConfirmButton
          icon="trash-outline"
          label={t('entry.delete')}
          question={{
            title: t('entry.deleteTitle'),
            body: t('entry.deleteBody', { amount: amounts.ofMeasurement(original) }),
            confirmLabel: t('entry.confirmDelete'),
            action: { ...remove, run: () => remove.run(original) },
          }}
        />
      )}
      {followUp}
      <LeaveGuard when={isDirty && !isSaving && !remove.isBusy} />
    </Stack>
  );
}
