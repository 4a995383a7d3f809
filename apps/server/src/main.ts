import { readConfig } from '#config/config';
import { SetupProblem } from '#config/setupProblem';
import { Logger } from '#services/logger';
import { prepareRealParts } from '#startup/realParts';
import { runProgram } from '#startup/runProgram';
import { closeGracefully, stopSignal } from '#startup/shutdown';
import { createServer } from './createServer';

await runProgram(async () => {
  const config = readConfig(process.env);
  const logger = new Logger('info');
  const app = await createServer(await prepareRealParts(config, logger));
  const stopping = stopSignal();

  await app.init();
  await app.listen({ port: config.port, host: config.host }).catch((error: unknown) => {
    throw SetupProblem.causedBy(error, 'The server cannot listen. Check HOST and PORT.');
  });
  logger.info('Listening', { url: app.getHttpAdapter().getInstance().listeningOrigin });

  logger.info('Stopping', { signal: await stopping });
  const hasFinished = await closeGracefully(app);
  logger.info(hasFinished ? 'Stopped' : 'Stopped with work unfinished');
  process.exit(hasFinished ? 0 : 1);
});
