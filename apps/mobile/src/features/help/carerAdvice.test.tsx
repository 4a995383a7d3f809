import { acceptAsCarer } from '@mendalong/server/dev/people/circle';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pathwayWatching } from '@mendalong/server/dev/testing/readingRules';
import { pain, painRule } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { choose, press } from '#dev/testing/actions.ts';
import { reportPainOffline, untilOutboxIsEmpty } from '#dev/testing/offlineReport.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let clinic, patient;

const ALL_SET = "You're all set for today.";
const EMERGENCY = 'Get emergency help now';
const NOT_RECEIVED = /has not received this yet/;

const emergencyRule = {
  ...painRule,
  id: randomUUID(),
  action: 'emergency',
  advice: 'Do not drive yourself.',
};

async function follow(...rules) {
  clinic = await openClinic(server, { pathway: pathwayWatching(...rules) });
  patient = await clinic.patient();
}

describe('a carer', () => {
  it('sees that the patient has emergency advice, and not its cause', async () => {
    await follow(emergencyRule);
    await patient.answer('Pain check', pain(9));

    await openApp(server, await clinic.carer(patient));

    await screen.findByText(/^Margaret has been advised to call/);
    expect(screen.queryByText(emergencyRule.advice)).toBeNull();
    expect(screen.queryByText(ALL_SET)).toBeNull();
  });
});

describe('a carer of two, in Margaret’s space', () => {
  let samuel, carer;

  beforeEach(async () => {
    await follow(emergencyRule);
    samuel = await clinic.patient({ name: 'Samuel Okafor' });
    carer = await acceptAsCarer(
      await clinic.carer(patient),
      await clinic.carerInvite(samuel, { canCompleteTasks: true })
    );
  });

  async function switchToMargaret() {
    await press(/^Caring for Samuel/);
    await choose(/^Margaret Okafor/);
  }

  it('is warned of her urgent unsent entry for Samuel', async () => {
    await reportPainOffline(server, carer);

    await switchToMargaret();

    expect(await screen.findByText(`For Samuel: ${EMERGENCY}`)).toBeOnTheScreen();
    expect(screen.getByText(NOT_RECEIVED)).toBeOnTheScreen();
  });

  it('still sees the advice once that entry has arrived', async () => {
    const phone = await reportPainOffline(server, carer);
    await switchToMargaret();

    await phone.setReception('good');

    await untilOutboxIsEmpty(phone);
    expect(screen.getByText(emergencyRule.advice)).toBeOnTheScreen();
  });

  it('sees that Samuel has emergency advice, in place of "all set"', async () => {
    await patient.answer('Pain check', pain(1));
    const phone = await openApp(server, carer);
    await switchToMargaret();
    await screen.findByText(ALL_SET);

    await samuel.answer('Pain check', pain(9));
    phone.returnToApp();

    await screen.findByText(/^Samuel has been advised to call/);
    expect(screen.queryByText(ALL_SET)).toBeNull();
  });
});
