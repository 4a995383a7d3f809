import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import escapeHtml from 'escape-html';
import { Database } from '#database/database';
import { devPage } from '../page';
import type { Inbox, SentMessage } from './inbox';

const CHANNEL_NAMES = { email: 'E-mail', sms: 'Text message', push: 'Push' };

export function addInboxRoutes(app: NestFastifyApplication, inbox: Inbox): void {
  const fastify = app.getHttpAdapter().getInstance();

  fastify.get('/dev/inbox', async (_request, reply) => {
    const users = await app
      .get(Database)
      .rows<{ id: string; name: string }>('select id, name from users where id::text = any($1)', [
        inbox.messages.map((message) => message.to),
      ]);
    const names = new Map(users.map((user) => [user.id, user.name]));
    const cards = inbox.messages.map((message) =>
      card(message, names.get(message.to) ?? message.to)
    );
    const body =
      cards.reverse().join('') || '<p>Nothing has been sent since the server started.</p>';
    return reply.type('text/html').send(devPage('Inbox', body));
  });
}

function card({ channel, title, body }: SentMessage, recipient: string): string {
  const linked = escapeHtml(body).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');
  return `<article><small>${CHANNEL_NAMES[channel]} to ${escapeHtml(recipient)}</small>
<h2>${escapeHtml(title)}</h2><p>${linked}</p></article>`;
}
