import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

type OpenSheet = (sheet: (close: () => void) => ReactElement) => void;

const OpenSheetContext = createContext<OpenSheet | null>(null);

/** Holds the sheet that a part of its screen opened with `useOpenSheet`. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [shown, setShown] = useState<ReactElement | null>(null);

  const open: OpenSheet = useCallback((sheet) => {
    // A slow reply for a sheet that was already closed must not close the next one.
    const opened = sheet(() => setShown((current) => (current === opened ? null : current)));
    setShown((current) => current ?? opened);
  }, []);

  return (
    <OpenSheetContext value={open}>
      {children}
      {shown}
    </OpenSheetContext>
  );
}

/**
 * Opens a sheet that stays open, with what was typed, if a refresh removes the button that opened it.
 * Its props are fixed when it opens, so it has to read any live data itself.
 */
export function useOpenSheet(): OpenSheet {
  const open = useContext(OpenSheetContext);
  if (!open) throw new Error('Opening a sheet needs a SheetHost');
  return open;
}
