import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from './describeFailure';

export interface Action<Args extends unknown[] = []> {
  /** Does nothing while an earlier run is under way, so a double tap counts once. */
  run: (...args: Args) => void;
  isBusy: boolean;
  /** Why the last run failed, in words for the user. */
  failure: string | undefined;
}

export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>
): Action<Args> {
  const { t } = useTranslation();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function attempt(args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await work(...args);
    } catch (error) {
      setFailure(describeFailure(error, t));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run: (...args) => void attempt(args), isBusy, failure };
}
