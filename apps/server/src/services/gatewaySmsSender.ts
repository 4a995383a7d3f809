import type { SmsGateway } from '#config/config';
import type { SmsSender } from './senders';

const TIMEOUT_MS = 10_000;

class SmsRefused extends Error {
  /** The log keeps an error's code and drops its message. */
  constructor(readonly code: number) {
    super(`The SMS gateway answered ${code}`);
  }
}

export class GatewaySmsSender implements SmsSender {
  constructor(private readonly gateway: SmsGateway) {}

  async send(phone: string, text: string): Promise<void> {
    const headers = new Headers({ 'content-type': 'application/json' });
    if (this.gateway.token) headers.set('authorization', `Bearer ${this.gateway.token}`);
    const reply = await fetch(this.gateway.url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ to: phone, text }),
      // A redirect to a sign-in page would otherwise end in a 200, and count as sent.
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (!reply.ok) throw new SmsRefused(reply.status);
  }
}
