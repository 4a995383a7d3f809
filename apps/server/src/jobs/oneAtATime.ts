type Work = () => Promise<void>;

/** A call that comes during a run returns at once, and has the work run once more afterwards. */
export function oneAtATime(work: Work): Work {
  let current: { shouldRepeat: boolean } | undefined;

  return async () => {
    if (current) {
      current.shouldRepeat = true;
      return;
    }
    try {
      do {
        current = { shouldRepeat: false };
        await work();
      } while (current.shouldRepeat);
    } finally {
      current = undefined;
    }
  };
}
