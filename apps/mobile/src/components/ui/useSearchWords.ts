import { useSettled } from './useSettled';

/** What to ask the server for: the typed text, once the typing pauses. Clearing it counts at once. */
export function useSearchWords(typed: string): string {
  const words = useSettled(typed.trim());
  return typed === '' ? '' : words;
}
