import { errorReplySchema } from '@mendalong/shared/contracts/errors';
import fc from 'fast-check';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { ACCESS_MATRIX, firstAllowed } from '#dev/routes/accessMatrix';
import { exampleFor } from '#dev/routes/examples';
import { openRouteTester, toRequest } from '#dev/routes/routeTester';
import { Logger } from '#services/logger';

const tester = openRouteTester();

const SEED = 27;
/** Every field gets this many of the values. `HOSTILE_VALUES=100` gives it them all. */
const VALUES_A_FIELD = Number(process.env.HOSTILE_VALUES ?? 3);
const MARKER = 'hostileMarker';

const STORABLE_TEXTS = [
  '\u200b\u202e',
  "Robert'); drop table users; --",
  '%_\\',
  '([{*+?$1',
  '<script>alert(1)</script>',
  'Ada\r\nBcc: eve@example.test',
  '../../secret.png',
  '__proto__',
  'İß👩🏽‍⚕️膝ﷺ',
];
const TEXTS = [
  ...STORABLE_TEXTS,
  '',
  ' \t\u00a0',
  '\0',
  'ﷺ'.repeat(200),
  'x'.repeat(10_000),
  `${'x'.repeat(90)}.png`,
  `+${'9'.repeat(40)}`,
  '00000000-0000-0000-0000-000000000000',
  '2027-02-30',
  '1900-01-01',
  '2199-12-31',
  '1900-01-01T00:00:00+14:00',
  '2199-12-31T23:59:59.999999999-12:00',
  '2027-03-01T00:00:00+23:59',
];
const NUMBERS = ['-1', '0', '0.5', '2147483647', '2147483648', '1e308', '1e999', '5e-324'];
const NESTED = ['['.repeat(1e5) + ']'.repeat(1e5), `${'{"a":'.repeat(1e5)}1${'}'.repeat(1e5)}`];

const IN_ADDRESS = [...[...TEXTS, ...NUMBERS].map(encodeURIComponent), '%', '%ED%A0%80'];
const IN_JSON = [
  ...[...TEXTS, '\ud800', null, true, [], [null], {}].map((value) => JSON.stringify(value)),
  ...NUMBERS,
  ...NESTED,
  '{"toString":1}',
  '{"__proto__":{"role":"admin"}}',
];
const WHOLE_BODIES = ['', '{', 'null', '"text"', '[]'];
const OVERSIZED_BODIES = [...NESTED, `"${'x'.repeat(6e6)}"`];

/** A body is read before any code of the route's own, and only these differ in how. */
const ROUTE_OF_EACH_KIND = [
  ['a public route', 'POST /auth/login', 'visitor'],
  ['a web page', 'POST /keep-account/{token}', 'visitor'],
  ['a route behind the sign-in', 'PUT /account/name', 'patient'],
  ['a route that takes no body', 'DELETE /account/sessions', 'patient'],
  ['a batch of records', 'POST /sync', 'patient'],
  ['a route with a higher limit', 'PUT /pathways/{pathwayId}/draft', 'admin'],
  ['an upload', 'POST /uploads/videos', 'admin'],
];

/** One copy of the value for each part of it, at any depth, with the marker in place of that part. */
function withEachPartMarked(value) {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, part]) =>
    [MARKER, ...withEachPartMarked(part)].map((marked) =>
      Array.isArray(value) ? value.with(key, marked) : { ...value, [key]: marked }
    )
  );
}

function someOf(values, field) {
  const length = Math.min(VALUES_A_FIELD, values.length);
  const choice = fc.shuffledSubarray(values, { minLength: length, maxLength: length });
  return fc.sample(choice, { seed: SEED + fc.hash(field), numRuns: 1 })[0];
}

function hostileAddresses(route, example) {
  const [method, path] = route.split(' ');
  const { parameters } = tester.openApi.paths[path][method.toLowerCase()];
  return parameters.flatMap(({ in: place, name }) => {
    const marked = toRequest(route, { ...example, [place]: { ...example[place], [name]: MARKER } });
    return someOf(IN_ADDRESS, route + name).map((value) => ({
      ...marked,
      url: marked.url.replace(MARKER, () => value),
    }));
  });
}

function hostileFields(route, example) {
  return withEachPartMarked(example.body).flatMap((body, field) => {
    const marked = toRequest(route, { ...example, body });
    return someOf(IN_JSON, route + field).map((value) => ({
      ...marked,
      body: marked.body.replace(`"${MARKER}"`, () => value),
    }));
  });
}

function hostileBodies(route, example, bodies) {
  if (/^(GET|HEAD)/.test(route)) return [];
  return bodies.map((body) => ({ ...toRequest(route, { ...example, body: {} }), body }));
}

/** A success, or a refusal with a sentence for the user. */
function isClear(reply) {
  if (reply.statusCode >= 500) return false;
  if (reply.statusCode < 400 || reply.headers['content-type'].startsWith('text/html')) return true;
  return errorReplySchema.safeParse(reply.json()).success;
}

async function faultsFrom(caller, route, requests) {
  const loggedErrors = vi.spyOn(tester.running.app.get(Logger), 'error');
  const faults = [];
  for (const request of requests) {
    loggedErrors.mockClear();
    const reply = await tester.call(caller, route, request);
    if (!isClear(reply) || loggedErrors.mock.calls.length > 0) {
      faults.push(`${reply.statusCode} for ${request.url} ${request.body}`.slice(0, 3000));
    }
    // Otherwise a lock, or a voided invite, would turn the remaining values away unread.
    if ([401, 423].includes(reply.statusCode)) await tester.restore();
  }
  return faults;
}

afterEach(() => vi.restoreAllMocks());

describe('Hostile input gets a clear answer, and causes no error,', () => {
  it.for(ACCESS_MATRIX.map((row) => [row.route, firstAllowed(row)]))(
    'at %s',
    { timeout: 600_000 },
    async ([route, caller]) => {
      const example = exampleFor(route, tester.cast);
      const requests = [
        ...hostileAddresses(route, example),
        ...hostileFields(route, example),
        ...hostileBodies(route, example, WHOLE_BODIES),
      ];

      expect(await faultsFrom(caller, route, requests)).toEqual([]);
    }
  );
});

describe('An oversized body gets a clear answer, and causes no error,', () => {
  it.for(ROUTE_OF_EACH_KIND)('at %s', async ([, route, caller]) => {
    const requests = hostileBodies(route, exampleFor(route, tester.cast), OVERSIZED_BODIES);

    expect(await faultsFrom(caller, route, requests)).toEqual([]);
  });
});

it('reads a record back on every route once hostile text has been stored in it', async () => {
  onTestFinished(() => tester.restore());
  const { patient, nurse } = tester.cast.callers;
  const text = STORABLE_TEXTS.join(' ');
  await bodyOf(patient.put('/account/name', { name: text }));
  await bodyOf(nurse.put('/account/name', { name: text }));
  await patient.skip('Ankle pumps', text);

  const failing = [];
  for (const row of ACCESS_MATRIX.filter(({ route }) => route.startsWith('GET'))) {
    if (!isClear(await tester.call(firstAllowed(row), row.route))) failing.push(row.route);
  }

  expect(failing).toEqual([]);
});
