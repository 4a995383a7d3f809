import type { TestProject } from 'vitest/node';
import type { DevSettings } from '../devServer';
import { createTestSettings, removeStoredData } from './testSettings';

declare module 'vitest' {
  interface ProvidedContext {
    workerSettings: DevSettings[];
  }
}

/** Vitest's global setup: a database and a media folder for each worker's server. */
export default async function prepareWorkers(project: TestProject): Promise<() => Promise<void>> {
  const workerSettings = await Promise.all(
    Array.from({ length: project.config.maxWorkers }, createTestSettings)
  );
  project.provide('workerSettings', workerSettings);
  return async () => {
    await Promise.all(workerSettings.map(removeStoredData));
  };
}
