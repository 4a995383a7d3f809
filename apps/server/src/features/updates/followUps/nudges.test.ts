import { beforeEach, describe, expect, it } from 'vitest';
import { inviteCodeIn, redeem } from '#dev/people/invitee';
import { openClinic } from '#dev/testing/clinic';
import { daysLater, EXPIRING, NUDGE, sentTo } from '#dev/testing/followUps';
import { serverForTests } from '#dev/testing/serverForTests';
import { testPathway } from '#dev/testing/testPathway';

// The clock starts on Monday 1 March at 10:00 in New York, which is 15:00 UTC.
const server = serverForTests();

let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
});

const anHourLater = () => server.advance({ minutes: 61 });

describe('an unused invite', () => {
  const henry = { email: 'henry@example.test' };

  it('is followed up once', async () => {
    await clinic.invite(henry);
    for (const days of [3, 1, 1]) await daysLater(server, days);

    expect(await sentTo(server, henry, EXPIRING)).toHaveLength(1);
  });

  it('still opens by its first link', async () => {
    const invitation = await clinic.invite(henry);
    await daysLater(server, 3);

    await expect(redeem(server.url, invitation)).resolves.toBeDefined();
  });

  it('opens by the follow-up’s link', async () => {
    const invitation = await clinic.invite(henry);
    await daysLater(server, 3);
    const code = inviteCodeIn(await sentTo(server, henry, EXPIRING), henry.email);

    await expect(redeem(server.url, { ...invitation, code })).resolves.toBeDefined();
  });

  it('is followed up for a carer', async () => {
    await clinic.carerInvite(patient, henry);
    await daysLater(server, 3);

    expect(await sentTo(server, henry, EXPIRING)).toHaveLength(1);
  });

  it('is not followed up once it is used', async () => {
    await daysLater(server, 3);

    expect(await sentTo(server, patient, EXPIRING)).toEqual([]);
  });

  it('is not followed up after an outage that outlasts it', async () => {
    await clinic.invite(henry);
    await daysLater(server, 8);

    expect(await sentTo(server, henry, EXPIRING)).toEqual([]);
  });
});

describe('a silent patient', () => {
  it('is not nudged after two days', async () => {
    await daysLater(server, 2);

    expect(await sentTo(server, patient, NUDGE)).toEqual([]);
  });

  it('is nudged once, from the third day', async () => {
    for (const days of [3, 1, 3]) await daysLater(server, days);

    expect(await sentTo(server, patient, NUDGE)).toHaveLength(1);
  });

  it('is nudged again for a second spell', async () => {
    await daysLater(server, 3);
    await patient.complete('Ankle pumps');
    await daysLater(server, 3);

    expect(await sentTo(server, patient, NUDGE)).toHaveLength(2);
  });

  it('is not nudged if heard from before the morning', async () => {
    await server.travelTo('2027-03-04T12:00:00Z');
    await patient.complete('Ankle pumps');
    await anHourLater();

    expect(await sentTo(server, patient, NUDGE)).toEqual([]);
  });

  it('is not nudged during a pause', async () => {
    await nurse.pause(patient);
    await daysLater(server, 4);

    expect(await sentTo(server, patient, NUDGE)).toEqual([]);
  });

  it('is not nudged when nothing was asked', async () => {
    const pathway = { ...testPathway, taskTemplates: [], assessments: [], alertRules: [] };
    patient = await (await openClinic(server, { pathway })).patient();
    await daysLater(server, 4);

    expect(await sentTo(server, patient, NUDGE)).toEqual([]);
  });
});
