import { chromium } from 'playwright-core';
import type { TestProject } from 'vitest/node';
import { startBundler } from './bundler';
import { chromiumPath } from './chromiumPath';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
    browserEndpoint: string;
  }
}

/** Starts one Chromium, and the preview as `npm run dev` serves it, for all the browser tests. */
export default async function startPreview(project: TestProject): Promise<() => Promise<void>> {
  const browserServer = await chromium.launchServer({
    executablePath: chromiumPath(),
    host: '127.0.0.1',
  });
  const browser = await chromium.connect(browserServer.wsEndpoint());

  project.provide('previewUrl', await startBundler(browser, 'development'));
  project.provide('browserEndpoint', browserServer.wsEndpoint());
  return () => browserServer.close();
}
