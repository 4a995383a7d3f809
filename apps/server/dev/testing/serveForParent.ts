import { startTestServer } from './startTestServer';

const server = await startTestServer();
const { url, databaseUrl, publicUrl, mediaDir } = server;
process.send?.({ url, databaseUrl, publicUrl, mediaDir });
// Also fires when the parent is killed, so no server or database is left behind.
process.once('disconnect', () => {
  server.app.getHttpServer().closeAllConnections();
  void server.stop();
});
