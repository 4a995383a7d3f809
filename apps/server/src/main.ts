import { fileURLToPath } from 'node:url';
import { readConfig } from './config/config';
import { createServer } from './createServer';
import { Database } from './database/database';
import { migrate } from './database/migrate';
import { LivePushSender } from './features/live/livePushSender';
import { SystemClock } from './services/clock';
import { GatewaySmsSender } from './services/gatewaySmsSender';
import { Logger } from './services/logger';
import { SmtpMailSender } from './services/smtpMailSender';

const config = readConfig(process.env);
const logger = new Logger('info');

await migrate(config.databaseUrl, fileURLToPath(new URL('../migrations', import.meta.url)), logger);

const database = Database.connect(config.databaseUrl, logger);
const clock = new SystemClock();
const app = await createServer({
  config,
  logger,
  clock,
  database,
  mailSender: new SmtpMailSender(config),
  pushSender: new LivePushSender(database, clock),
  smsSender: config.smsGateway ? new GatewaySmsSender(config.smsGateway) : null,
});

app.enableShutdownHooks();
await app.listen(config.port, '0.0.0.0');
logger.info('Listening', { url: await app.getUrl() });
