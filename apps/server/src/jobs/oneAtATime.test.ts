import { expect, it, vi } from 'vitest';
import { oneAtATime } from './oneAtATime';

it('does not keep a caller waiting behind a run that is under way', async () => {
  const endless = vi.fn(() => new Promise(() => {}));
  const run = oneAtATime(endless);
  void run();

  await run();

  expect(endless).toHaveBeenCalledTimes(1);
});

it('runs once more for all the calls that came during a run', async () => {
  const work = vi.fn().mockResolvedValue();
  const run = oneAtATime(work);

  await Promise.all([run(), run(), run()]);

  expect(work).toHaveBeenCalledTimes(2);
});

it('runs again after a run has failed', async () => {
  const work = vi.fn().mockRejectedValueOnce(new Error('No database')).mockResolvedValue();
  const run = oneAtATime(work);
  await Promise.allSettled([run()]);

  await run();

  expect(work).toHaveBeenCalledTimes(2);
});
