import type { Measurement } from '@mendalong/shared/contracts/measurements';
import { isOutOfRange } from '@mendalong/shared/rules/measurementLimits';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAmounts } from '#hooks/useAmounts.ts';
import { ledgerOf, type HealthImport } from '#store/healthImport.ts';
import type { HealthLedger } from '#store/healthLedger.ts';
import { useSpace, useStores } from '#store/hooks.ts';

export function useHealthImport<Part>(select: (healthImport: HealthImport) => Part): Part {
  return useStore(useStores().healthImport, select);
}

/** Undefined until the first import into this space. */
export function useHealthLedger(): HealthLedger | undefined {
  const { enrolmentId } = useSpace();
  return useHealthImport((healthImport) => ledgerOf(healthImport, enrolmentId));
}

/** The latest imported reading that is outside the limits, until the patient has been shown it. */
export function useOutOfRangeImport(): Measurement | undefined {
  return useHealthLedger()?.unseen.filter(isOutOfRange).at(-1);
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
