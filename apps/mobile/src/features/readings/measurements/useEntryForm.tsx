import type {
  Measurement,
  MeasurementType,
  OutOfRangeReport,
} from '@mendalong/shared/contracts/measurements';
import type { Units } from '@mendalong/shared/contracts/profile';
import { mainFieldOf } from '@mendalong/shared/readings/catalogue';
import { useState, type ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { hasAdviceAtOnce } from '#features/help/useAdviceOn.ts';
import { useAmounts } from '#hooks/useAmounts.ts';
import { calendarDateOf } from '#localization/localDates.ts';
import { useConnection, useProfile, useSpace, useStores } from '#store/hooks.ts';
import { useAction, type Action } from '#store/useAction.ts';
import { EarlyDateSheet } from './components/EarlyDateSheet';
import { OutOfRangeSheet } from './components/OutOfRangeSheet';
import { ReadingAdviceSheet, type AdvisedEntry } from './components/ReadingAdviceSheet';
import { UnitSheet } from './components/UnitSheet';
import { blankValues, formFieldsOf, valuesOf, type EntryValues } from './entryValues';
import { readEntry, unitDoubtOf, type UnitDoubt } from './readEntry';
import { useEntryWriter } from './useEntryWriter';

export interface EntryFormOptions {
  type: MeasurementType;
  /** The entry to edit. With none, each save adds a new one. */
  original?: Measurement;
  /** Called once the entry is saved and any advice on it is closed, or once it is deleted. */
  onFinished?: () => void;
}

interface EntryFormState {
  control: Control<EntryValues>;
  isDirty: boolean;
  isSaving: boolean;
  save: Action;
  /** The sheet with a question or advice that a save has brought up. */
  followUp: ReactElement | null;
}

/** Reads what was typed, holds it to the limits, and saves it. */
export function useEntryForm({ type, original, onFinished }: EntryFormOptions): EntryFormState {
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
  const [doubt, setDoubt] = useState<UnitDoubt>();
  // A field that has not been edited updates when someone else changes the entry.
  const form = useForm({
    values: original ? valuesOf(original, amounts.number) : blankValues(),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = form.formState;
  const clear = (): void => formFieldsOf(type).forEach((field) => form.resetField(field));

  async function saveValues(values: EntryValues, units: Units): Promise<void> {
    const id = original?.id ?? device.crypto.newId();
    const read = readEntry(type, values, { id, units, nowMs: now(), original });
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
    Keyboard.dismiss();
    return form.handleSubmit(async (values) => {
      const found = unitDoubtOf(type, values, user);
      if (found) setDoubt(found);
      else await saveValues(values, user);
    })();
  });
  const saveAsMeant = useAction(async ({ meant }: UnitDoubt) => {
    await saveValues(form.getValues(), { [`${mainFieldOf(type)}Unit`]: meant });
    setDoubt(undefined);
  });
  const confirm = useAction(saveEntry);
  const closeAdvice = (): void => {
    setAdvised(undefined);
    onFinished?.();
  };

  function followUp(): ReactElement | null {
    if (advised) return <ReadingAdviceSheet {...advised} onClose={closeAdvice} />;
    if (report) {
      return (
        <OutOfRangeSheet report={report} onReported={clear} onClose={() => setReport(undefined)} />
      );
    }
    if (doubt) {
      return (
        <UnitSheet
          doubt={doubt}
          save={{ ...saveAsMeant, run: () => saveAsMeant.run(doubt) }}
          onClose={() => setDoubt(undefined)}
        />
      );
    }
    if (!earlyEntry) return null;
    return (
      <EarlyDateSheet
        date={earlyEntry.date}
        save={{ ...confirm, run: () => confirm.run(earlyEntry) }}
        onClose={() => setEarlyEntry(undefined)}
      />
    );
  }

  const isSaving = save.isBusy || saveAsMeant.isBusy || confirm.isBusy;
  return { control: form.control, isDirty, isSaving, save, followUp: followUp() };
}
