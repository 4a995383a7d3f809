import { useToast } from '#components/ui/Toast.tsx';
import type { ApiClient } from '#services/api/client.ts';
import { useCache, useStores } from '#store/hooks.ts';
import { useAction, type Action } from '#store/useAction.ts';

interface Change {
  send: (api: ApiClient) => Promise<void>;
  doneMessage: string;
  onDone?: () => void;
}

/** Shows success only once the server agrees. A refusal also refreshes, as stale data may be its cause. */
export function useConfirmedChange({ send, doneMessage, onDone }: Change): Action {
  const { api } = useStores();
  const showToast = useToast();
  const markStale = useCache((cache) => cache.markStale);

  return useAction(async () => {
    await send(api).finally(markStale);
    showToast(doneMessage);
    onDone?.();
  });
}
