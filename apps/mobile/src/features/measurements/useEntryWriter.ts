import type { Measurement } from '@mendalong/shared/contracts/measurements';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui/Toast';
import { useSpace, useStores } from '../../store/hooks';
import { useAmounts } from './useAmounts';

interface EntryWriter {
  /** Resolves, with the outbox entry's client id, once it is on disk. */
  save: (measurement: Measurement) => Promise<string>;
  remove: (measurement: Measurement) => Promise<void>;
}

export function useEntryWriter(): EntryWriter {
  const { t } = useTranslation();
  const { device, outbox } = useStores();
  const { enrolmentId } = useSpace();
  const amounts = useAmounts();
  const showToast = useToast();

  function write(title: string, measurement: Measurement, isDeleted: boolean): Promise<string> {
    const { add } = outbox.getState();
    return add({ title, draft: { ...measurement, kind: 'measurement', enrolmentId, isDeleted } });
  }

  return {
    async save(measurement) {
      const amount = amounts.ofMeasurement(measurement);
      const type = t(`readings.type.${measurement.type}`);
      const clientId = await write(t('entry.named', { type, amount }), measurement, false);
      device.haptics.tap();
      showToast(t('entry.saved', { amount }));
      return clientId;
    },

    async remove(measurement) {
      const title = t('entry.deleted', { amount: amounts.ofMeasurement(measurement) });
      await write(title, measurement, true);
      showToast(title);
    },
  };
}
