import type { SavedMeasurement } from '@mendalong/shared/contracts/measurements';
import { isOutOfRange } from '@mendalong/shared/rules/measurementLimits';
import { idsOf } from '@mendalong/shared/rules/sameMeasurement';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Fact } from '#components/ui/Fact.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useOwnProgress } from '#features/readings/progress/useOwnProgress.ts';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { latestOfEachType } from '#services/healthStore/findNews.ts';
import { HEALTH_STORE_TYPES, type HealthStoreType } from '#services/healthStore/healthStore.ts';
import { useStores } from '#store/hooks.ts';
import { useHealthImport, useHealthLedger, useHealthStoreName } from '../useHealthImport';
import { ByHandButton, SettingsButton } from './helpButtons';

/** Shows the latest imported entry of each type, or how to allow access if there are none. */
export function ImportedSoFar(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  const store = useHealthStoreName();
  const ledger = useHealthLedger();
  const { progress } = useOwnProgress();
  const hasFailed = useHealthImport((state) => state.hasFailed);
  const readableTypes = useHealthImport((state) => state.readableTypes);
  const [wantsHelp, setWantsHelp] = useState(false);

  if (hasFailed) return <Notice tone="error" message={t('healthStore.failed', { store })} />;
  if (!ledger) return null;
  if (readableTypes?.length === 0) {
    return <AccessHelp problem={t('healthStore.denied', { store })} />;
  }
  if (ledger.known.length === 0) return <AccessHelp problem={t('healthStore.empty', { store })} />;

  const latest = latestOfEachType(ledger.known.filter((entry) => !isOutOfRange(entry)));

  function describe(type: HealthStoreType): string {
    if (readableTypes && !readableTypes.includes(type)) return t('healthStore.notAllowed');
    const found = latest.find((candidate) => candidate.type === type);
    if (!found) return t('healthStore.noneFound');
    const isFound = (entry: SavedMeasurement): boolean => idsOf(entry).includes(found.id);
    if (progress.deleted?.some(isFound)) {
      return `${t('healthStore.deleted')} · ${format.dayAndMonth(found.date)}`;
    }
    const entry = progress.recent.find(isFound) ?? found;
    return `${amounts.ofMeasurement(entry)} · ${format.dayAndMonth(entry.date)}`;
  }

  return (
    <>
      {HEALTH_STORE_TYPES.map((type) => (
        <Fact key={type} label={t(`readings.type.${type}`)} value={describe(type)} />
      ))}
      {wantsHelp ? (
        <AccessHelp problem={t('healthStore.eachKind')} />
      ) : (
        <Button
          small
          variant="plain"
          label={t('healthStore.missing')}
          onPress={() => setWantsHelp(true)}
        />
      )}
    </>
  );
}

function AccessHelp({ problem }: { problem: string }): ReactElement {
  const { t } = useTranslation();
  const { name } = useStores().device.healthStore;
  return (
    <>
      <Notice tone="warning" message={problem} />
      <Text>{t(`healthStore.howToAllow.${name}`)}</Text>
      <SettingsButton label={t('common.openSettings')} />
      <ByHandButton />
    </>
  );
}
