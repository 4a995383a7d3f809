import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import type { TlsKeys } from '#config/config';
import { portOf } from '../ports';
import type { Inbox } from './inbox';

export interface MailListener {
  url: string;
  close: () => Promise<void>;
}

/** A real SMTP server on loopback, so that mail takes the same path as in production. */
export async function listenForMail(inbox: Inbox, tls?: TlsKeys): Promise<MailListener> {
  const smtp = new SMTPServer({
    ...tls,
    disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // Idle connections would otherwise hold up each stop for this long.
    closeTimeout: 1,
    onData: (stream, session, done) => {
      deliver(inbox, stream, session).then(() => done(), done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${portOf(smtp.server)}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

async function deliver(inbox: Inbox, stream: Readable, session: SMTPServerSession): Promise<void> {
  const { subject = '', text = '' } = await simpleParser(stream);
  for (const { address } of session.envelope.rcptTo) {
    await inbox.receive({ channel: 'email', to: address, title: subject, body: text.trim() });
  }
}
