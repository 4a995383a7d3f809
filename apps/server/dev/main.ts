import { fileURLToPath } from 'node:url';
import { createDatabaseIfMissing, devDatabaseUrl } from './databases';
import { seedDemoClinicOnce } from './demo/seed';
import { createDevServer } from './devServer';

const port = Number(process.env.PORT ?? 3000);
const previewUrl = process.env.PUBLIC_URL ?? 'http://localhost:8081';
const settings = {
  databaseUrl: devDatabaseUrl(),
  publicUrl: previewUrl,
  mediaDir: process.env.MEDIA_DIR ?? fileURLToPath(new URL('../.media', import.meta.url)),
};

await createDatabaseIfMissing(settings.databaseUrl);
await seedDemoClinicOnce(settings);

const { app } = await createDevServer({ ...settings, logLevel: 'warn' });
app.enableShutdownHooks();
// Loopback only: the inbox shows every invite code to whoever can reach it.
await app.listen(port, 'localhost');

console.log(`
  App preview   ${previewUrl}
  API           http://localhost:${port}  (described at /openapi.json)
  Inbox         http://localhost:${port}/dev/inbox
  Clock         http://localhost:${port}/dev/clock
  Test logins   apps/server/dev/demo/logins.ts
`);
