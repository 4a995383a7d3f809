import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { smsGatewaySchema } from '#config/smsGateway';
import { portOf } from '#dev/ports';
import { GatewaySmsSender } from './gatewaySmsSender';
import { AddressRefused } from './senders';

const PHONE = '+12025550142';
const AWKWARD_TEXT = 'Clínica "Río" & Co: ¿sí?\n1+1=2, 100% #1 \\ $& {number}';

const answering =
  (status, body = '') =>
  (reply) =>
    reply.writeHead(status, { location: '/sign-in' }).end(body);

async function openGateway(settings, answer = answering(202)) {
  const requests = [];
  const gateway = createServer(async (request, reply) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    answer(reply);
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void gateway.close());

  const SMS_GATEWAY_URL = `http://127.0.0.1:${portOf(gateway)}/send?account=7`;
  const sender = new GatewaySmsSender(smsGatewaySchema.parse({ SMS_GATEWAY_URL, ...settings }));
  return { sender, requests };
}

async function requestSentWith(settings) {
  const { sender, requests } = await openGateway(settings);
  await sender.send(PHONE, AWKWARD_TEXT);
  return requests[0];
}

async function sendAnswered(settings, answer) {
  const { sender } = await openGateway(settings, answer);
  await sender.send(PHONE, 'Hello');
}

const pairsIn = (encoded) => Object.fromEntries(new URLSearchParams(encoded));

describe('The request', () => {
  it('posts the number and the text as JSON with the token, unless it is set otherwise', async () => {
    expect(await requestSentWith({ SMS_GATEWAY_TOKEN: 'secret' })).toMatchObject({
      method: 'POST',
      url: '/send?account=7',
      headers: { authorization: 'Bearer secret', 'content-type': 'application/json' },
      body: JSON.stringify({ to: PHONE, text: AWKWARD_TEXT }),
    });
  });

  it('can be a GET that adds its fields to the query', async () => {
    const { method, url } = await requestSentWith({
      SMS_GATEWAY_METHOD: 'GET',
      SMS_GATEWAY_ENCODING: 'query',
      SMS_GATEWAY_FIELDS: '{"password":"a&b","to":"{number}","text":"{text}","coding":2}',
    });

    expect({ method, query: pairsIn(url.split('?')[1]) }).toEqual({
      method: 'GET',
      query: { account: '7', password: 'a&b', to: PHONE, text: AWKWARD_TEXT, coding: '2' },
    });
  });

  it('can be a form with Basic authentication', async () => {
    const { headers, body } = await requestSentWith({
      SMS_GATEWAY_ENCODING: 'form',
      SMS_GATEWAY_HEADERS: '{"Authorization":"Basic dXNlcjpzZWNyZXQ="}',
      SMS_GATEWAY_FIELDS: '{"From":"Alder","To":"{number}","Body":"{text}"}',
    });

    expect({ headers, form: pairsIn(body) }).toMatchObject({
      headers: {
        authorization: 'Basic dXNlcjpzZWNyZXQ=',
        'content-type': 'application/x-www-form-urlencoded',
      },
      form: { From: 'Alder', To: PHONE, Body: AWKWARD_TEXT },
    });
  });

  it('can be nested JSON with a key in a header', async () => {
    const { headers, body } = await requestSentWith({
      SMS_GATEWAY_HEADERS: '{"X-Api-Key":"secret"}',
      SMS_GATEWAY_FIELDS: '{"messages":[{"to":["00{digits}"],"text":"{text}"}],"unicode":true}',
    });

    expect({ key: headers['x-api-key'], json: JSON.parse(body) }).toEqual({
      key: 'secret',
      json: { messages: [{ to: ['0012025550142'], text: AWKWARD_TEXT }], unicode: true },
    });
  });

  it('has the content type that the operator gives', async () => {
    const { headers } = await requestSentWith({
      SMS_GATEWAY_HEADERS: '{"Content-Type":"application/json; charset=utf-8"}',
    });

    expect(headers['content-type']).toBe('application/json; charset=utf-8');
  });
});

describe('The reply', () => {
  const byPattern = { SMS_GATEWAY_SUCCESS_PATTERN: '^OK' };
  const byField = { SMS_GATEWAY_SUCCESS_FIELD: 'messages.0.status=0' };

  it.each([302, 401, 500])('is a failure if its status is %i', async (status) => {
    await expect(sendAnswered({}, answering(status))).rejects.toThrow(`answered ${status}`);
  });

  it('is a failure if its status is a 2xx that the operator did not list', async () => {
    const sending = sendAnswered({ SMS_GATEWAY_SUCCESS_STATUS: '201, 202' }, answering(200));

    await expect(sending).rejects.toThrow('answered 200');
  });

  it.each([200, 400])('blames the number if a %i matches the pattern for that', async (status) => {
    const settings = { ...byPattern, SMS_GATEWAY_BAD_NUMBER_PATTERN: 'invalid number' };

    const sending = sendAnswered(settings, answering(status, 'ERR: invalid number'));

    await expect(sending).rejects.toBeInstanceOf(AddressRefused);
  });

  it('does not blame the number for any other refusal', async () => {
    const settings = { SMS_GATEWAY_BAD_NUMBER_PATTERN: 'invalid number' };

    const sending = sendAnswered(settings, answering(400, 'ERR: no credit'));

    await expect(sending).rejects.not.toBeInstanceOf(AddressRefused);
  });

  it('is a failure if its status is bad, whatever its body says', async () => {
    await expect(sendAnswered(byPattern, answering(500, 'OK'))).rejects.toThrow('answered 500');
  });

  it.each([
    [{ SMS_GATEWAY_SUCCESS_STATUS: '201, 200' }, ''],
    [byPattern, '\r\nOK 8841\r\n'],
    [byField, '{"messages":[{"status":"0"}]}'],
    [byField, '{"messages":[{"status":0}]}'],
  ])('is a success under %j if a 200 says %j', async (settings, body) => {
    await expect(sendAnswered(settings, answering(200, body))).resolves.toBeUndefined();
  });

  it.each([
    [byPattern, 'ERR 301: no credit'],
    [byPattern, ''],
    [byField, '{"messages":[{"status":"9"}]}'],
    [byField, '{"messages":[]}'],
    [byField, '<h1>Sign in</h1>'],
  ])('is a failure under %j if a 200 says %j', async (settings, body) => {
    await expect(sendAnswered(settings, answering(200, body))).rejects.toThrow('not show success');
  });

  it('is judged by its start if it never ends', async () => {
    const sending = sendAnswered(byPattern, (reply) => reply.write('OK'.padEnd(100_000, '.')));

    await expect(sending).resolves.toBeUndefined();
  });

  it('is not quoted in the error', async () => {
    const sending = sendAnswered(byField, answering(200, `${PHONE} is barred`));

    expect(inspect(await sending.catch((error) => error))).not.toContain(PHONE);
  });
});
