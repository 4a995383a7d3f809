import { createContext, useContext, useEffect } from 'react';

interface UnsavedInput {
  /** Set while a tapped notification or link waits to hear whether the input may be lost. */
  question: { leave: () => void; stay: () => void } | null;
  hold: () => () => void;
}

export const UnsavedInputContext = createContext<UnsavedInput>({
  question: null,
  hold: () => () => undefined,
});

export function useHoldInput(when: boolean): void {
  const { hold } = useContext(UnsavedInputContext);
  useEffect(() => (when ? hold() : undefined), [hold, when]);
}
