import { serveForParent } from './serveForParent';
import { startTestServer } from './startTestServer';

serveForParent(await startTestServer());
