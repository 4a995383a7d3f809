import { useEffect, useEffectEvent } from 'react';
import { useStores } from '#store/hooks.ts';
import { useRunImport } from './useHealthImport';

/** Imports as the app opens, and on each return to it. */
export function useImportOnReturn(): void {
  const { device, healthImport, session } = useStores();
  const runImport = useRunImport();
  const onArrival = useEffectEvent(async () => {
    // Check for a discharge first, because the server would then refuse every imported value.
    if (healthImport.getState().connectedIds.length > 0) await session.getState().refreshProfile();
    await runImport();
  });

  useEffect(() => {
    void onArrival();
    return device.system.onReturnToApp(() => void onArrival());
  }, [device]);
}
