import { startUpgradedServer } from './releasedDatabase';
import { serveForParent } from './serveForParent';

serveForParent(await startUpgradedServer());
