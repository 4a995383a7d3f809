import { createStore, type StoreApi } from 'zustand';

/** Guards what has been typed, on any screen or sheet, from a tapped notification or link. */
interface UnsavedInput {
  /** How many screens and sheets have unsaved input, including covered ones. */
  holders: number;
  /** Set while the user is being asked whether to give it up. */
  question: { leave: () => void; stay: () => void } | null;
  /** Goes up each time that the user discards the input. The app then returns to its home screen. */
  timesGivenUp: number;
  /** Registers unsaved input. Returns a function that unregisters it. */
  hold: () => () => void;
  /** Takes a step that closes the open screens, but asks first if any input would be lost. */
  askBefore: (step: () => void) => void;
}

export type UnsavedInputStore = StoreApi<UnsavedInput>;

export function createUnsavedInputStore(): UnsavedInputStore {
  return createStore((set, get) => ({
    holders: 0,
    question: null,
    timesGivenUp: 0,

    hold() {
      set({ holders: get().holders + 1 });
      return () => set({ holders: get().holders - 1, question: null });
    },

    askBefore(step) {
      const leave = (): void => {
        set({ question: null, timesGivenUp: get().timesGivenUp + 1 });
        step();
      };
      if (get().holders === 0) step();
      else set({ question: { leave, stay: () => set({ question: null }) } });
    },
  }));
}
