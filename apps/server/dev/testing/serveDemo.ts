import { seedDemoClinicOnce } from '../demo/seed';
import { serveForParent } from './serveForParent';
import { startServerWith } from './startTestServer';
import { createTestSettings } from './testSettings';

const settings = await createTestSettings();
await seedDemoClinicOnce(settings);
serveForParent(await startServerWith(settings));
