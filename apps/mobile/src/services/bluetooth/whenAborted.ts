/** Unlike a listener alone, this also acts on a signal that was aborted while the caller waited. */
export function whenAborted(signal: AbortSignal, act: () => void): void {
  if (signal.aborted) act();
  else signal.addEventListener('abort', act);
}
