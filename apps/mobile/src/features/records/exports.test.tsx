import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { pagesOf } from '@mendalong/server/dev/testing/pdfText';
import { screen, waitFor } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { newPhone, openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let clinic;
let patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

async function openOwnRecord() {
  const phone = await openApp(server, patient);
  await press('Account');
  await press(/Download my data/);
  return phone;
}

async function sharedFile({ device }) {
  await waitFor(() => expect(device.share.files).toHaveLength(1));
  const [{ name, bytes }] = device.share.files;
  return { name, content: Buffer.from(bytes) };
}

describe('Episode summary', () => {
  it('goes from Patient Detail to the share sheet', async () => {
    const phone = await openApp(server, clinic.nurse);
    await press(/Margaret Okafor/);
    await press(/Summary and export/);

    await press('Share the summary');

    const { name, content } = await sharedFile(phone);
    expect(name).toBe('Margaret-Okafor-episode-summary.pdf');
    expect(pagesOf(content)[0]).toContain('Patient Margaret Okafor');
  });

  it('gives the server’s reason for a refusal, and shares nothing', async () => {
    const phone = await openOwnRecord();
    await patient.get(`/enrolments/${patient.enrolmentId}/fhir`);
    await server.sql('update rate_limits set uses = 1000');

    await press('Share the summary');

    expect(await screen.findByText(/try again in/i)).toBeVisible();
    expect(phone.device.share.files).toEqual([]);
  });

  it('says that the server cannot be reached when it is cut off, and shares nothing', async () => {
    const phone = await openOwnRecord();
    phone.signal.lostRequest = `GET /enrolments/${patient.enrolmentId}/summary`;

    await press('Share the summary');

    expect(await screen.findByText(/^We cannot reach the server/)).toBeVisible();
    expect(phone.device.share.files).toEqual([]);
  });

  it('that was left on the phone is removed when the app next starts', async () => {
    const phone = await newPhone(server, patient);
    await phone.device.share.offer({ name: 'episode-summary.pdf' });

    phone.launch();

    await screen.findByText('Ankle pumps');
    expect(phone.device.share.files).toEqual([]);
  });
});

describe('FHIR export', () => {
  it('goes from the patient’s “Download my data” to the share sheet', async () => {
    const phone = await openOwnRecord();

    await press('Share the data');

    const { content } = await sharedFile(phone);
    expect(JSON.parse(content.toString()).entry[0].resource).toMatchObject({
      resourceType: 'Patient',
      id: patient.id,
    });
  });

  it('is not offered to a carer', async () => {
    await openApp(server, await clinic.carer(patient));

    await press('Account');

    await screen.findByText('Sign out');
    expect(screen.queryByText('Download my data')).toBeNull();
  });
});

it('lets a patient take their copy after the plan has left the app', async () => {
  await clinic.nurse.discharge(patient);
  await server.advance({ days: 90 });
  const phone = await openApp(server);
  await signIn(patient.email, PASSWORD);
  await press(/Download an earlier plan/);

  await press('Share the data');

  expect(JSON.parse((await sharedFile(phone)).content).resourceType).toBe('Bundle');
});
