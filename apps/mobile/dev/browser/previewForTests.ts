import { startServerProcess } from '@mendalong/server/dev/testing/serverProcess';
import { resolve } from 'node:path';
import { chromium } from 'playwright-core';
import { beforeAll, inject } from 'vitest';
import { Preview } from './preview';

const SERVER_DIR = resolve(import.meta.dirname, '../../../server');

/** Gives a Vitest file the shared preview and Chromium, and a server of its own. */
export function previewForTests(): Preview {
  const preview = new Preview(inject('previewUrl'));

  beforeAll(async () => {
    const running = await startServerProcess(SERVER_DIR);
    preview.server.url = running.url;
    return running.stop;
  });

  beforeAll(async () => {
    preview.browser = await chromium.connect(inject('browserEndpoint'));
    return () => preview.browser.close();
  });

  return preview;
}
