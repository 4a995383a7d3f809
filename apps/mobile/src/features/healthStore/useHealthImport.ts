import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ledgerOf, type HealthImport } from '../../store/healthImport';
import type { HealthLedger } from '../../store/healthLedger';
import { useSpace, useStores } from '../../store/hooks';
import { useAmounts } from '../measurements/useAmounts';

export function useHealthImport<Part>(select: (healthImport: HealthImport) => Part): Part {
  return useStore(useStores().healthImport, select);
}

/** Undefined until the first import into this space. */
export function useHealthLedger(): HealthLedger | undefined {
  const { enrolmentId } = useSpace();
  return useHealthImport((healthImport) => ledgerOf(healthImport, enrolmentId));
}

/** Apple Health, or Health Connect. */
export function useHealthStoreName(): string {
  const { t } = useTranslation();
  return t(`healthStore.name.${useStores().device.healthStore.name}`);
}

export function useRunImport(): () => Promise<void> {
  const { session } = useStores();
  const { named } = useAmounts();
  const run = useHealthImport((healthImport) => healthImport.run);
  return () => run(session.getState().profile?.spaces ?? [], named);
}

/** Imports as the app opens, and on each return to it. */
export function useImportOnReturn(): void {
  const { device, healthImport, session } = useStores();
  const runImport = useRunImport();
  const onArrival = useEffectEvent(async () => {
    // After a discharge that the phone has not heard of, every imported value would be refused.
    if (healthImport.getState().connectedIds.length > 0) await session.getState().refreshProfile();
    await runImport();
  });

  useEffect(() => {
    void onArrival();
    return device.system.onReturnToApp(() => void onArrival());
  }, [device]);
}
