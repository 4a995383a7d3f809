import type {
  Measurement,
  MeasurementType,
  OutOfRangeReport,
} from '@mendalong/shared/contracts/measurements';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { ConfirmButton } from '#components/ui/ConfirmButton.tsx';
import { Stack } from '#components/ui/layout.ts';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { hasAdviceAtOnce } from '#features/help/useAdviceOn.ts';
import { useAmounts } from '#hooks/useAmounts.ts';
import { calendarDateOf } from '#localization/localDates.ts';
import { useConnection, useProfile, useSpace, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { blankValues, formFieldsOf, valuesOf, type EntryValues } from '../entryValues';
import { readEntry } from '../readEntry';
import { useEntryWriter } from '../useEntryWriter';
import { EarlyDateSheet } from './EarlyDateSheet';
import { EntryFields } from './EntryFields';
import { OutOfRangeSheet } from './OutOfRangeSheet';
import { ReadingAdviceSheet, type AdvisedEntry } from './ReadingAdviceSheet';

interface Props {
  type: MeasurementType;
  /** The entry to edit. With none, each save adds a new one. */
  original?: Measurement;
  /** Called once the entry is saved and any advice on it is closed, or once it is deleted. */
  onFinished?: () => void;
}

export function EntryForm({ type, original, onFinished }: Props): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { device } = stores;
  const { user } = useProfile();
  const now = useConnection((connection) => connection.now);
  const { firstDate } = useSpace();
  const amounts = useAmounts();
  const writer = useEntryWriter();
  const [advised, setAdvised] = useState<AdvisedEntry>();
  const [report, setReport] = useState<OutOfRangeReport>();
  const [earlyEntry, setEarlyEntry] = useState<Measurement>();
  // A field that has not been edited updates when someone else changes the entry.
  const form = useForm({
    values: original ? valuesOf(original, amounts.number) : blankValues(),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = form.formState;
  const clear = (): void => formFieldsOf(type).forEach((field) => form.resetField(field));

  async function saveValues(values: EntryValues): Promise<void> {
    const id = original?.id ?? device.crypto.newId();
    const read = readEntry(type, values, { id, units: user, nowMs: now(), original });
    Keyboard.dismiss();
    if ('problem' in read) {
      form.setError(read.field, { message: read.problem });
      setReport(read.report && { ...read.report, id: device.crypto.newId() });
      return;
    }

    const { measurement } = read;
    if (isPickedTooEarly(measurement.date)) setEarlyEntry(measurement);
    else await saveEntry(measurement);
  }

  function isPickedTooEarly(date: string): boolean {
    // Someone who joins early may well make entries before the plan's first day.
    const wasPicked = date !== (original?.date ?? calendarDateOf(new Date(now())));
    return wasPicked && date < firstDate;
  }

  async function saveEntry(measurement: Measurement): Promise<void> {
    const clientId = await writer.save(measurement);
    setEarlyEntry(undefined);
    clear();
    if (hasAdviceAtOnce(stores, clientId)) setAdvised({ measurement, clientId });
    else onFinished?.();
  }

  const save = useAction(() => {
    form.clearErrors();
    return form.handleSubmit(saveValues)();
  });
  const confirm = useAction(saveEntry);
  const remove = useAction(async (entry: Measurement) => {
    await writer.remove(entry);
    onFinished?.();
  });
  const closeAdvice = (): void => {
    setAdvised(undefined);
    onFinished?.();
  };

  return (
    <Stack $gap="md">
      <EntryFields key={type} type={type} control={form.control} />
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
      {earlyEntry && (
        <EarlyDateSheet
          date={earlyEntry.date}
          save={{ ...confirm, run: () => confirm.run(earlyEntry) }}
          onClose={() => setEarlyEntry(undefined)}
        />
      )}
      {advised && <ReadingAdviceSheet {...advised} onClose={closeAdvice} />}
      {report && (
        <OutOfRangeSheet report={report} onReported={clear} onClose={() => setReport(undefined)} />
      )}
      <LeaveGuard when={isDirty && !save.isBusy && !confirm.isBusy && !remove.isBusy} />
    </Stack>
  );
}
