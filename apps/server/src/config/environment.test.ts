import { expect, it } from 'vitest';
import { readConfig } from './config';

const settings = {
  DATABASE_URL: 'postgres://mendalong:secret@localhost/mendalong',
  PUBLIC_URL: 'https://care.example.test',
  TLS_PROXY: '127.0.0.1',
  SMTP_URL: 'smtp://mail.example.test:587',
  MAIL_FROM: 'care@example.test',
  MEDIA_DIR: 'media',
};

it.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL'],
  [{ DATABASE_URL: 'mendalong' }, 'an address such as postgres://'],
  [{ DATABASE_URL: 'postgres://db.example.test/mendalong' }, 'sslmode=verify-full'],
  [{ TLS_PROXY: ' ' }, 'does not run without TLS'],
  [{ TLS_PROXY: 'true' }, 'IP address or range'],
  [{ TLS_PROXY: '0.0.0.0/0' }, 'anyone forge their address'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_CERT_FILE and TLS_KEY_FILE together'],
  [{ TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'missing.pem' }, 'no such file'],
  [{ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' }, 'a PEM certificate'],
  [{ SMTP_URL: 'smtp://mail.example.test?ignoreTLS=true' }, 'could turn TLS off'],
  [{ PUBLIC_URL: 'http://care.example.test' }, 'begins https://'],
  [{ PUBLIC_URL: 'https://example.test/care' }, 'Leave out any path'],
  [{ PORT: 'https' }, 'Give a port number'],
  [{ METRICS_PORT: '3000' }, 'a port of their own'],
  [{ SMS_GATEWAY_TOKEN: 'one\ntwo' }, 'on one line'],
  [{ SMS_GATEWAY_METHOD: 'SEND' }, 'Give GET, POST or PUT'],
  [{ SMS_GATEWAY_METHOD: 'get' }, 'set SMS_GATEWAY_ENCODING to query'],
  [{ SMS_GATEWAY_ENCODING: 'xml' }, 'Give json, form or query'],
  [{ SMS_GATEWAY_HEADERS: 'X-Api-Key: secret' }, 'their values as JSON'],
  [{ SMS_GATEWAY_HEADERS: '{"Api key":"secret"}' }, 'their values as JSON'],
  [{ SMS_GATEWAY_HEADERS: '{"Authorization":"Basic a"}', SMS_GATEWAY_TOKEN: 'b' }, 'not both'],
  [{ SMS_GATEWAY_FIELDS: 'to={number}&text={text}' }, 'Give JSON'],
  [{ SMS_GATEWAY_FIELDS: '{"to":"{number}"}' }, '{text} in another'],
  [{ SMS_GATEWAY_FIELDS: '{"to":"{phone}","text":"{text}"}' }, 'The only placeholders'],
  [{ SMS_GATEWAY_FIELDS: '{"to":"{{number}}","text":"{{text}}"}' }, 'The only placeholders'],
  [
    { SMS_GATEWAY_FIELDS: '{"to":["{number}"],"text":"{text}"}', SMS_GATEWAY_ENCODING: 'form' },
    'only if SMS_GATEWAY_ENCODING is json',
  ],
  [{ SMS_GATEWAY_SUCCESS_STATUS: 'OK' }, 'from 200 to 299'],
  [{ SMS_GATEWAY_SUCCESS_PATTERN: '(OK' }, 'a regular expression'],
  [{ SMS_GATEWAY_SUCCESS_FIELD: 'status' }, 'and its value'],
  [{ SMS_GATEWAY_SUCCESS_FIELD: 'messages[0].status=0' }, 'such as messages.0.status=0'],
])('refuses %j', (changes, advice) => {
  expect(() => readConfig({ ...settings, ...changes })).toThrow(advice);
});

it('serves no metrics unless they are given a port', () => {
  expect(readConfig(settings).metrics).toBeUndefined();
});

it('keeps the metrics on this machine, wherever the API listens', () => {
  const { metrics } = readConfig({ ...settings, HOST: '0.0.0.0', METRICS_PORT: '9464' });

  expect(metrics).toEqual({ host: '127.0.0.1', port: 9464 });
});

it.each([
  'postgres://db.example.test/mendalong?sslmode=verify-full',
  'postgres:///mendalong?host=/var/run/postgresql',
])('takes the database at %s', (address) => {
  expect(readConfig({ ...settings, DATABASE_URL: address }).databaseUrl).toBe(address);
});

it('reads a list of proxies as people type one', () => {
  const config = readConfig({ ...settings, TLS_PROXY: '10.0.0.0/24, ::1,' });

  expect(config.tlsProxies).toEqual(['10.0.0.0/24', '::1']);
});

it('takes an empty setting as not set', () => {
  expect(readConfig({ ...settings, PORT: '' }).port).toBe(3000);
});

const gatewayFor = (url) => readConfig({ ...settings, SMS_GATEWAY_URL: url }).smsGateway;

it.each([undefined, ''])('has no gateway when its address is %j', (url) => {
  expect(gatewayFor(url)).toBeUndefined();
});

it.each(['https://sms.example.test/send', 'http://localhost:13013/send'])(
  'takes %s as a gateway',
  (url) => {
    expect(gatewayFor(url)).toMatchObject({ url });
  }
);

it.each(['http://sms.example.test', 'https://user:secret@sms.example.test', 'sms.example.test'])(
  'refuses %s as a gateway',
  (url) => {
    expect(() => gatewayFor(url)).toThrow('SMS_GATEWAY_URL');
  }
);

it.each([
  ['SMS_GATEWAY_HEADERS', '{"X-Api-Key":"hunter2\\n!"}'],
  ['SMS_GATEWAY_FIELDS', '{"password":hunter2}'],
  ['SMS_GATEWAY_FIELDS', '{"password":"{hunter2}"}'],
])('does not quote the secret in a wrong %s', (name, value) => {
  expect(() => readConfig({ ...settings, [name]: value })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') })
  );
});
