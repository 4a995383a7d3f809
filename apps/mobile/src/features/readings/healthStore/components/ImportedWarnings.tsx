import type { Measurement } from '@mendalong/shared/contracts/measurements';
import { isReportable } from '@mendalong/shared/readings/catalogue';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { OutOfRangeSheet } from '#features/readings/measurements/components/OutOfRangeSheet.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useSpace } from '#store/hooks.ts';
import { useHealthImport, useHealthStoreName, useOutOfRangeImport } from '../useHealthImport';

/** Imports run in the background, so a reading outside the limits stays here until it is seen. */
export function ImportedWarnings(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  const store = useHealthStoreName();
  const { enrolmentId } = useSpace();
  const markSeen = useHealthImport((state) => state.markSeen);
  const latest = useOutOfRangeImport();
  const [opened, setOpened] = useState<Measurement>();

  const shown = opened ?? latest;
  if (!shown || !isReportable(shown.type)) return null;
  const { id, type, value, value2, start } = shown;

  const close = (): void => {
    setOpened(undefined);
    void markSeen(enrolmentId, [shown]);
  };
  const message = t('healthStore.warning', {
    store,
    reading: amounts.named(shown),
    time: format.dateTime(start),
  });
  return (
    <>
      <Notice tone="error" message={message}>
        <Button small label={t('healthStore.seeAdvice')} onPress={() => setOpened(shown)} />
      </Notice>
      {opened && (
        <OutOfRangeSheet
          report={{ id, type, value, value2, meterSays: null, measuredAt: start }}
          onClose={close}
        />
      )}
    </>
  );
}
