import { useEffect, useRef, useState } from 'react';
import type { ZodType } from 'zod';
import { useStores } from './hooks';
import type { Action } from './useAction';
import { useChosenFile, type FileChoice } from './useChosenFile';

export interface UploadAction extends Action {
  /** From 0 to 1 while a file is being sent, and otherwise null. */
  fraction: number | null;
  cancel: () => void;
}

/** Lets the user choose a file, and sends it. Leaving the screen cancels it. */
export function useUpload<Reply>(
  target: FileChoice & { url: string },
  schema: ZodType<Reply>,
  onUploaded: (reply: Reply) => void
): UploadAction {
  const { api } = useStores();
  const [fraction, setFraction] = useState<number | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const action = useChosenFile(target, async (file) => {
    running.current = new AbortController();
    const { signal } = running.current;
    const watch = { signal, onProgress: setFraction };
    setFraction(0);
    try {
      onUploaded(await file.withBody((body) => api.upload(target.url, body, schema, watch)));
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setFraction(null);
    }
  });
  return {
    ...action,
    // The last report of progress may arrive after the reply.
    fraction: action.isBusy ? fraction : null,
    cancel: () => running.current?.abort(),
  };
}
