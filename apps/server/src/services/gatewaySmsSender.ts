import { fillFields, flatFieldsSchema } from '#config/smsFields';
import type { SmsGateway, SmsSuccess } from '#config/smsGateway';
import { AddressRefused, type SmsSender } from './senders';

const TIMEOUT_MS = 10_000;
const MAX_REPLY_BYTES = 64 * 1024;

const CONTENT_TYPES = { json: 'application/json', form: 'application/x-www-form-urlencoded' };

class SmsRefused extends Error {
  /** The log keeps an error's code and drops its message. */
  constructor(readonly code: number) {
    super(`The SMS gateway answered ${code}`);
  }
}

/** It holds nothing of the reply, which may quote the number, the text or a secret. */
class SmsNotConfirmed extends Error {
  constructor(readonly code: number) {
    super(`The SMS gateway answered ${code}, but its reply does not show success`);
  }
}

export class GatewaySmsSender implements SmsSender {
  constructor(private readonly gateway: SmsGateway) {}

  async send(phone: string, text: string): Promise<void> {
    const { success, badNumberPattern } = this.gateway;
    const reply = await fetch(this.requestFor(phone, text), {
      // A redirect to a sign-in page would otherwise end in a 200, and count as sent.
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });

    const hasGoodStatus = success.statuses?.includes(reply.status) ?? reply.ok;
    const isBodyNeeded = hasGoodStatus ? (success.pattern ?? success.field) : badNumberPattern;
    if (!isBodyNeeded) await reply.body?.cancel();
    const body = isBodyNeeded ? await readStart(reply) : '';
    if (hasGoodStatus && showsSuccess(body, success)) return;

    if (badNumberPattern?.test(body)) throw new AddressRefused(reply.status);
    throw hasGoodStatus ? new SmsNotConfirmed(reply.status) : new SmsRefused(reply.status);
  }

  private requestFor(phone: string, text: string): Request {
    const { method, encoding, headers } = this.gateway;
    const url = new URL(this.gateway.url);
    const fields = fillFields(this.gateway.fields, phone, text);

    if (encoding === 'query') {
      for (const [name, value] of Object.entries(flatFieldsSchema.parse(fields))) {
        url.searchParams.set(name, value);
      }
      return new Request(url, { method, headers });
    }
    return new Request(url, {
      method,
      headers: { 'content-type': CONTENT_TYPES[encoding], ...headers },
      body:
        encoding === 'json'
          ? JSON.stringify(fields)
          : new URLSearchParams(flatFieldsSchema.parse(fields)),
    });
  }
}

async function readStart(reply: Response): Promise<string> {
  if (!reply.body) return '';
  const reader = reply.body.getReader();
  let bytes = Buffer.alloc(0);
  while (bytes.length < MAX_REPLY_BYTES) {
    const { done, value } = await reader.read();
    if (done) break;
    bytes = Buffer.concat([bytes, value]);
  }
  await reader.cancel();
  return new TextDecoder().decode(bytes.subarray(0, MAX_REPLY_BYTES));
}

function showsSuccess(body: string, { pattern, field }: SmsSuccess): boolean {
  if (pattern && !pattern.test(body.trim())) return false;
  return !field || valueAt(body, field.path) === field.value;
}

/** As text, so that a setting of 0 matches both 0 and "0". Undefined if the body has no such field. */
function valueAt(body: string, path: string[]): string | undefined {
  let value = parseJson(body);
  for (const name of path) {
    if (typeof value !== 'object' || value === null) return undefined;
    value = Reflect.get(value, name);
  }
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}
