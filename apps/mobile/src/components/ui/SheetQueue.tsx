import {
  createContext,
  useCallback,
  useContext,
  useId,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import type { ModalQueue } from '#services/modalQueue.ts';
import { useEffectInView } from './Cover';

const QueueContext = createContext<ModalQueue | null>(null);

interface Props {
  queue: ModalQueue;
  children: ReactNode;
}

/** The sheets and other modals inside take turns. */
export function SheetQueue({ queue, children }: Props): ReactElement {
  return (
    <QueueContext value={queue}>
      <View style={{ flex: 1 }} onTouchStart={() => queue.noteUncovered()}>
        {children}
      </View>
    </QueueContext>
  );
}

/** Whether this modal may show. It leaves the queue while its screen is covered, or iOS keeps it on top. */
export function useSheetTurn(isWanted = true): boolean {
  const id = useId();
  const queue = useQueue();
  useEffectInView(
    useCallback(() => (isWanted ? queue.join(id) : undefined), [id, isWanted, queue])
  );
  return useSyncExternalStore(queue.subscribe, () => queue.hasTurn(id));
}

export function useIsSheetOpen(): boolean {
  const queue = useQueue();
  return useSyncExternalStore(queue.subscribe, () => !queue.isEmpty());
}

function useQueue(): ModalQueue {
  const queue = useContext(QueueContext);
  if (!queue) throw new Error('A sheet needs a SheetQueue');
  return queue;
}
