import { fileURLToPath } from 'node:url';
import { readConfig } from './config/config';
import { createServer } from './createServer';
import { Database } from './database/database';
import { migrate } from './database/migrate';
import { MailPushSender } from './features/messaging/mailPushSender';
import { SystemClock } from './services/clock';
import { Logger } from './services/logger';
import { SmtpMailSender } from './services/smtpMailSender';

const config = readConfig(process.env);
const logger = new Logger('info');

await migrate(config.databaseUrl, fileURLToPath(new URL('../migrations', import.meta.url)), logger);

const database = Database.connect(config.databaseUrl, logger);
const mailSender = new SmtpMailSender(config);
const app = await createServer({
  config,
  logger,
  clock: new SystemClock(),
  database,
  mailSender,
  pushSender: new MailPushSender(database, mailSender),
  smsSender: null,
});

app.enableShutdownHooks();
await app.listen(config.port, '0.0.0.0');
logger.info('Listening', { url: await app.getUrl() });
