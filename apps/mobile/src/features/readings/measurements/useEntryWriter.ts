import type { Measurement, OutOfRangeReport } from '@mendalong/shared/contracts/measurements';
import { useTranslation } from 'react-i18next';
import { useToast } from '#components/ui/Toast.tsx';
import { hasAdviceAtOnce } from '#features/help/useAdviceOn.ts';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useOutbox, useSpace, useStores } from '#store/hooks.ts';

interface EntryWriter {
  /** Resolves, with the outbox entry's client id, once it is on disk. */
  save: (measurement: Measurement) => Promise<string>;
  /** Tells the care team of a vital sign that is outside the limits. */
  report: (report: OutOfRangeReport) => Promise<string>;
  remove: (measurement: Measurement) => Promise<void>;
}

export function useEntryWriter(): EntryWriter {
  const { t } = useTranslation();
  const stores = useStores();
  const add = useOutbox((outbox) => outbox.add);
  const { enrolmentId } = useSpace();
  const amounts = useAmounts();
  const showToast = useToast();

  function write(title: string, measurement: Measurement, isDeleted: boolean): Promise<string> {
    return add({ title, draft: { ...measurement, kind: 'measurement', enrolmentId, isDeleted } });
  }

  return {
    async save(measurement) {
      const clientId = await write(amounts.named(measurement), measurement, false);
      stores.device.haptics.tap();
      // A green tick above the advice would say that all is well.
      if (!hasAdviceAtOnce(stores, clientId)) {
        showToast(t('entry.saved', { amount: amounts.ofMeasurement(measurement) }));
      }
      return clientId;
    },

    report(report) {
      const title = t('entry.report', { reading: amounts.named(report) });
      return add({ title, draft: { ...report, kind: 'out_of_range', enrolmentId } });
    },

    async remove(measurement) {
      const title = t('entry.deleted', { amount: amounts.ofMeasurement(measurement) });
      await write(title, measurement, true);
      showToast(title);
    },
  };
}
