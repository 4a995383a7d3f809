import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Turns } from '../turns';
import type { BackgroundRuns } from './backgroundRuns';

/** Phones store both of these at registration, so a change needs the old task to be unregistered. */
const TASK_NAME = 'sync';
const SHORTEST_INTERVAL_MINUTES = 15;

// Unregistering stops Android's worker, so a run that ends the sign-in has to finish first.
const turns = new Turns();

export const nativeBackgroundRuns: BackgroundRuns = {
  define(run) {
    defineTask(TASK_NAME, () =>
      turns.take(run).then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed
      )
    );
  },

  setWanted: (areWanted) =>
    turns.take(() =>
      areWanted
        ? registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME)
    ),
};
