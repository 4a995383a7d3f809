import { APP_VERSION_HEADER } from '@mendalong/shared/contracts/appVersion';
import { syncRecordSchema } from '@mendalong/shared/contracts/sync';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ACCESS_MATRIX, CALLERS, firstAllowed } from '#dev/routes/accessMatrix';
import { exampleFor } from '#dev/routes/examples';
import { openRouteTester, toRequest } from '#dev/routes/routeTester';

const tester = openRouteTester();

function outcomeOf(route, reply) {
  if (reply.statusCode >= 400) return String(reply.statusCode);
  if (route !== 'POST /sync') return 'ok';
  const statuses = reply.json().results.map(({ status }) => status);
  if (!statuses.includes('saved')) return 'none';
  return statuses.includes('refused') ? 'some' : 'ok';
}

async function routesThatTell(caller, secrets) {
  const telling = [];
  for (const { route } of ACCESS_MATRIX.filter((row) => row.route.startsWith('GET'))) {
    const { body } = await tester.call(caller, route);
    if (secrets.some((secret) => body.includes(secret))) telling.push(route);
  }
  return telling;
}

const signedInRows = ACCESS_MATRIX.filter(({ outcomes }) => outcomes.visitor === '401');

async function routesOpenAfter(statement) {
  onTestFinished(() => tester.restore());
  const open = [];
  for (const row of signedInRows) {
    await tester.sql(statement);
    const { body } = await tester.call(firstAllowed(row), row.route);
    if (!body.includes('consent_needed')) open.push(row.route);
  }
  return open;
}

describe('Access matrix', () => {
  it('has an entry for every route, and for no other', () => {
    const routes = Object.entries(tester.openApi.paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`)
    );

    expect(ACCESS_MATRIX.map(({ route }) => route).sort()).toEqual(routes.sort());
  });

  it('tries every kind of record in its sync', () => {
    const kinds = syncRecordSchema.options.map(({ shape }) => shape.kind.value);

    expect(tester.cast.unsentRecords.map(({ kind }) => kind).sort()).toEqual(kinds.sort());
  });

  it.for(ACCESS_MATRIX.map((row) => [row.route, row.outcomes]))('%s', async ([route, expected]) => {
    const outcomes = {};
    for (const caller of CALLERS) {
      outcomes[caller] = outcomeOf(route, await tester.call(caller, route));
    }

    expect(outcomes).toEqual(expected);
  });

  it('lets an app that is too old only sync, sign out and find its update', async () => {
    const served = [];
    for (const row of ACCESS_MATRIX) {
      const request = toRequest(row.route, exampleFor(row.route, tester.cast));
      const headers = { ...request.headers, [APP_VERSION_HEADER]: '0.1.9' };
      const reply = await tester.call(firstAllowed(row), row.route, { ...request, headers });
      if (outcomeOf(row.route, reply) === 'ok') served.push(row.route);
    }

    expect(served).toEqual(['GET /auth/options', 'POST /auth/logout', 'POST /sync']);
  });

  it.for(['visitor', 'revoked', 'neighbour', 'farPatient', 'farAdmin'])(
    'names the patient in nothing that the %s can read',
    async (caller) => {
      const { id, enrolmentId, name, email, phone } = tester.cast.patient;

      expect(await routesThatTell(caller, [id, enrolmentId, name, email, phone])).toEqual([]);
    }
  );

  it('shows the addresses of her circle to the patient, and not to a carer', async () => {
    const others = await tester.sql(
      'select address from care_circle_members where user_id is distinct from $1',
      [tester.cast.callers.carer.id]
    );
    const addresses = others.map(({ address }) => address);

    expect(await routesThatTell('patient', addresses)).toEqual([
      'GET /enrolments/{enrolmentId}/circle',
    ]);
    expect(await routesThatTell('carer', addresses)).toEqual([]);
  });

  it('lets someone who has not accepted the terms only accept them, or leave', async () => {
    const open = await routesOpenAfter('delete from consents');

    expect(open).toEqual([
      'POST /invites/accept',
      'POST /auth/logout',
      'GET /profile',
      'GET /terms',
      'POST /consent',
      'POST /account/deletion',
    ]);
  });

  it('lets someone who accepted earlier terms send everything, and read no record', async () => {
    const changes = signedInRows.map(({ route }) => route).filter((route) => !/^GET/.test(route));

    const open = await routesOpenAfter('update consents set version = 0');

    expect(open.sort()).toEqual([...changes, 'GET /profile', 'GET /terms'].sort());
  });
});
