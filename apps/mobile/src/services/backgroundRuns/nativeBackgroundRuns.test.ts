import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { setImmediate } from 'node:timers/promises';
import { nativeBackgroundRuns } from './nativeBackgroundRuns';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/src/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defined(run) {
  nativeBackgroundRuns.define(run);
  const [name, execute] = defineTask.mock.lastCall;
  return { name, execute };
}

it('registers the task that it defined, for every 15 minutes and not the default of half a day', async () => {
  const { name } = defined(jest.fn());

  await nativeBackgroundRuns.setWanted(true);

  expect(registerTaskAsync.mock.calls).toEqual([[name, { minimumInterval: 15 }]]);
});

it('unregisters that task when runs are no longer wanted', async () => {
  const { name } = defined(jest.fn());

  await nativeBackgroundRuns.setWanted(false);

  expect(unregisterTaskAsync.mock.calls).toEqual([[name]]);
});

it('tells the phone that a run succeeded', async () => {
  const { execute } = defined(() => Promise.resolve());

  expect(await execute()).toBe(BackgroundTaskResult.Success);
});

it('tells the phone that a run failed', async () => {
  const { execute } = defined(() => Promise.reject(new Error('The keychain is locked')));

  expect(await execute()).toBe(BackgroundTaskResult.Failed);
});

it('unregisters only after the run that is under way', async () => {
  let finishRun;
  const { execute } = defined(() => new Promise((resolve) => (finishRun = resolve)));
  void execute();

  const unregistering = nativeBackgroundRuns.setWanted(false);
  await setImmediate();

  expect(unregisterTaskAsync).not.toHaveBeenCalled();
  finishRun();
  await unregistering;
  expect(unregisterTaskAsync).toHaveBeenCalled();
});
