import { DEMO_PASSWORD, demoAdmin, demoNurse } from '@mendalong/server/dev/demo/logins';
import { serverIn } from '@mendalong/server/dev/testing/serverProcess';
import { fork } from 'node:child_process';
import { resolve } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { previewForTests } from './previewForTests';

/** The preview has no status bar or home bar, so its window is that much shorter than the phone. */
const PHONE = { width: 390, height: 844 - 47 - 34 };
const SEEDING_MS = 600_000;

const preview = previewForTests();

beforeAll(async () => {
  const cwd = resolve(import.meta.dirname, '../../../server');
  const execArgv = ['--import', '@swc-node/register/esm-register'];
  const demo = await serverIn(fork('dev/testing/serveDemo.ts', { cwd, execArgv }));
  preview.server.url = demo.url;
  return demo.stop;
}, SEEDING_MS);

it.each([demoNurse, demoAdmin])(
  'shows $name six whole patients without scrolling',
  async (staff) => {
    const page = await preview.signIn(staff, DEMO_PASSWORD);
    await page.setViewportSize(PHONE);
    await page.getByRole('checkbox', { name: /^Open alerts: \d/ }).waitFor();

    const sixth = await page
      .getByRole('button', { name: / understood$/ })
      .nth(5)
      .boundingBox();
    const tabBar = await page.getByRole('tablist').boundingBox();

    expect(sixth.y + sixth.height).toBeLessThanOrEqual(tabBar.y);
  }
);
