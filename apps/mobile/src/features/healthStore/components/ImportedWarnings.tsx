import type { Measurement } from '@mendalong/shared/contracts/measurements';
import type { Breach } from '@mendalong/shared/rules/breaches';
import { isOutOfRange, isVitalSign } from '@mendalong/shared/rules/measurementLimits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { useFormat } from '../../../localization/useFormat';
import { useOutbox, useSpace } from '../../../store/hooks';
import { OutOfRangeSheet } from '../../measurements/components/OutOfRangeSheet';
import { ReadingAdviceSheet } from '../../measurements/components/ReadingAdviceSheet';
import { useAmounts } from '../../measurements/useAmounts';
import { useReadingBreaches } from '../../measurements/useReadingBreaches';
import { useHealthImport, useHealthLedger, useHealthStoreName } from '../useHealthImport';

interface Warning {
  measurement: Measurement;
  breaches: Breach[];
}

/** Nobody watches an import, so the advice that a typed reading gets at once waits here. */
export function ImportedWarnings(): ReactElement | null {
  const unseen = useHealthLedger()?.unseen ?? [];
  return unseen.length > 0 ? <GravestWarning unseen={unseen} /> : null;
}

function GravestWarning({ unseen }: { unseen: Measurement[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  const store = useHealthStoreName();
  const { enrolmentId } = useSpace();
  const breachesOf = useReadingBreaches();
  const markSeen = useHealthImport((state) => state.markSeen);
  const [opened, setOpened] = useState<Warning>();

  const warnings = unseen
    .map((measurement) => ({ measurement, breaches: breachesOf(measurement) }))
    .filter((warning) => isOutOfRange(warning.measurement) || warning.breaches.length > 0);
  const shown = opened ?? warnings.filter(isSerious).at(-1) ?? warnings.at(-1);
  if (!shown) return null;
  const { measurement } = shown;

  function close(): void {
    // A watch may have broken the same rules all day, and the advice is the same each time.
    const alike = warnings.filter((warning) => shown && saysTheSame(warning, shown));
    setOpened(undefined);
    void markSeen(
      enrolmentId,
      alike.map((warning) => warning.measurement)
    );
  }

  const message = t('healthStore.warning', {
    store,
    reading: amounts.named(measurement),
    time: format.dateTime(measurement.start),
  });
  return (
    <>
      <Notice tone={isSerious(shown) ? 'error' : 'warning'} message={message}>
        <Button small label={t('healthStore.seeAdvice')} onPress={() => setOpened(shown)} />
      </Notice>
      {opened && <WarningSheet {...opened} onClose={close} />}
    </>
  );
}

function WarningSheet({ onClose, ...warning }: Warning & { onClose: () => void }): ReactElement {
  const { id, type, value, value2, start } = warning.measurement;
  const entry = useOutbox(({ entries }) =>
    entries.find(({ record }) => record.kind === 'measurement' && record.id === id)
  );

  if (isVitalSign(type) && isOutOfRange(warning.measurement)) {
    const report = { id, type, value, value2, meterSays: null, measuredAt: start };
    return <OutOfRangeSheet report={report} onClose={onClose} />;
  }
  // An entry that has left the outbox has been received.
  return (
    <ReadingAdviceSheet {...warning} clientId={entry?.record.clientId ?? ''} onClose={onClose} />
  );
}

function isSerious({ measurement, breaches }: Warning): boolean {
  return isOutOfRange(measurement) || breaches.some(({ rule }) => rule.severity === 'high');
}

function saysTheSame(first: Warning, second: Warning): boolean {
  if (isOutOfRange(first.measurement) || isOutOfRange(second.measurement)) {
    return first.measurement.id === second.measurement.id;
  }
  const ruleIds = second.breaches.map(({ rule }) => rule.id);
  return first.breaches.every(({ rule }) => ruleIds.includes(rule.id));
}
