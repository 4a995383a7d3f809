import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { devDatabaseUrl, siblingDatabaseUrl } from '../../../dev/databases';
import { LiveClient } from '../../../dev/people/liveClient';
import { openClinic } from '../../../dev/testing/clinic';
import { startServerProcess } from '../../../dev/testing/serverProcess';
import { startServerWith } from '../../../dev/testing/startTestServer';
import { pain } from '../../../dev/testing/testPathway';
import { TestServer } from '../../../dev/testing/testServer';

const first = new TestServer();
let firstProcess;
let second;
let clinic;
let patient;

beforeAll(async () => {
  firstProcess = await startServerProcess(fileURLToPath(new URL('../../..', import.meta.url)));
  first.url = firstProcess.url;
  // Each server has its own inbox, so the patient joins while only one can send the invite.
  clinic = await openClinic(first);
  patient = await clinic.patient();

  const [{ name }] = await first.sql('select current_database() as name');
  second = await startServerWith({
    databaseUrl: siblingDatabaseUrl(devDatabaseUrl(), name),
    publicUrl: 'https://care.mendalong.test',
    mediaDir: tmpdir(),
  });
});

afterAll(async () => {
  await second.app.close();
  await firstProcess.stop();
});

it('Two servers: a push finds a nurse connected to the other process', async () => {
  // Either server may send the push, so the nurse has a phone on each.
  const phones = [
    await LiveClient.connect(clinic.nurse, first.url),
    await LiveClient.connect(clinic.nurse, second.url),
  ];

  await patient.answer('Pain check', pain(9));

  const pushes = await Promise.all(phones.map((phone) => phone.firstPush()));
  expect(pushes).toMatchObject([{ title: 'High alert' }, { id: pushes[0].id }]);
});
