import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

type Queue = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

const QueueContext = createContext<Queue | null>(null);

/** The sheets inside take turns, because iOS never shows a modal that is opened beside another. */
export function SheetQueue({ children }: { children: ReactNode }): ReactElement {
  const queue = useState<string[]>([]);
  return <QueueContext value={queue}>{children}</QueueContext>;
}

/** Whether this sheet may show. It leaves the queue while its screen is covered, or iOS keeps it on top. */
export function useSheetTurn(): boolean {
  const id = useId();
  const [sheetIds, setSheetIds] = useQueue();

  useFocusEffect(
    useCallback(() => {
      setSheetIds((ids) => [...ids, id]);
      return () => setSheetIds((ids) => ids.filter((other) => other !== id));
    }, [id, setSheetIds])
  );
  return sheetIds[0] === id;
}

export function useIsSheetOpen(): boolean {
  const [sheetIds] = useQueue();
  return sheetIds.length > 0;
}

function useQueue(): Queue {
  const queue = useContext(QueueContext);
  if (!queue) throw new Error('A sheet needs a SheetQueue');
  return queue;
}
