import type { RunningServer } from './startTestServer';

/** Tells the parent process where the server is, and stops it when the parent lets go. */
export function serveForParent(server: RunningServer): void {
  const { url, databaseUrl, publicUrl, mediaDir } = server;
  process.send?.({ url, databaseUrl, publicUrl, mediaDir });
  // Also fires when the parent is killed, so no server or database is left behind.
  process.once('disconnect', () => {
    server.app.getHttpServer().closeAllConnections();
    void server.stop();
  });
}
