import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** What to ask the server for: the typed text, once the typing pauses. Clearing it counts at once. */
export function useSearchWords(typed: string): string {
  const [words, setWords] = useState('');

  useEffect(() => {
    if (typed.trim() === words) return undefined;
    const timer = setTimeout(() => setWords(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, words]);

  return typed === '' ? '' : words;
}
