import { startTestServer } from './startTestServer';

const server = await startTestServer();
process.send?.(server.url);
// Also fires when the parent is killed, so no server or database is left behind.
process.once('disconnect', () => {
  server.app.getHttpServer().closeAllConnections();
  void server.stop();
});
