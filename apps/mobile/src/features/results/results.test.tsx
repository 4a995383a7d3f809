import { resultsOf } from '@mendalong/server/dev/people/results';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { kneeAnswers, surveyPathway } from '@mendalong/server/dev/testing/scoredSurvey';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { addDays } from '@mendalong/shared/rules/calendar';
import { screen, waitFor } from '@testing-library/react-native';
import { pickDate, press, select, type } from '#dev/testing/actions.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const openResults = (staff) => openAppAt(server, staff, ['Results']);
const figure = (words) => screen.findByLabelText(words);

/** Stiffness goes from 8 to 2 for Ann, and from 6 to 5 for Bea. Cy answers only first, and Di never joins. */
async function openCohort() {
  const clinic = await openClinic(server, { pathway: surveyPathway });
  const ann = await clinic.patient({ name: 'Ann Avery' });
  const bea = await clinic.patient({ name: 'Bea Brandt', dateOfBirth: '1950-01-02' });
  const cy = await clinic.patient({ name: 'Cy Castro', dateOfBirth: '1951-01-02' });
  await clinic.invite({ name: 'Di Dunn', dateOfBirth: '1953-01-02' });
  await ann.answer('Knee survey', kneeAnswers(8));
  await bea.answer('Knee survey', kneeAnswers(6));
  await cy.answer('Knee survey', kneeAnswers(1));
  await clinic.daysLater(4);
  await ann.answer('Knee survey', kneeAnswers(2));
  await bea.answer('Knee survey', kneeAnswers(5));
  return { clinic, admin: await clinic.addStaff({ role: 'admin' }) };
}

async function openWithOnePatient() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  return { clinic, patient, admin: await clinic.addStaff({ role: 'admin' }) };
}

describe('Programme results on the screen', () => {
  it('are one tap away for a nurse, with how many joined out of how many', async () => {
    const { clinic } = await openCohort();
    await openApp(server, clinic.nurse);

    await press('Results');

    expect(await figure('Joined the app: 75%. 3 of 4 patients enrolled')).toBeOnTheScreen();
  });

  it('give the mean change of those who answered both points', async () => {
    await openResults((await openCohort()).clinic.nurse);

    expect(
      await figure(/First week: −3.5. 2 patients answered .* from 7 to 3.5/)
    ).toBeOnTheScreen();
  });

  it('give no percentage for a time point at which nobody has been asked', async () => {
    await openResults((await openCohort()).clinic.nurse);

    expect(await figure('Answered: 1 year: —. 0 of 0 patients asked')).toBeOnTheScreen();
  });

  it('give the time to acknowledge', async () => {
    const { clinic, patient } = await openWithOnePatient();
    await patient.answer('Pain check', pain(9));
    await server.advance({ minutes: 12 });
    await clinic.nurse.acknowledge(patient, (await clinic.nurse.alertsOf(patient))[0]);

    await openResults(clinic.nurse);

    expect(await figure('Time to acknowledge: 12 min. From 1 alert')).toBeOnTheScreen();
  });

  it('count a discharge that gave no reason', async () => {
    const { clinic, patient } = await openWithOnePatient();
    await clinic.nurse.discharge(patient);

    await openResults(clinic.nurse);

    expect(await figure('No reason given: 100%. 1 of 1 patient discharged')).toBeOnTheScreen();
  });

  it('can be had for a retired pathway', async () => {
    const { clinic } = await openWithOnePatient();
    await clinic.addPathway('Hip replacement', surveyPathway);
    await server.sql('update pathways set is_retired = true where id = $1', [clinic.pathwayId]);
    await openResults(clinic.nurse);

    await select('Pathway', 'Knee replacement (retired)');

    expect(await figure(/^Enrolled: 1\./)).toBeOnTheScreen();
  });

  it('leave out a patient who started before the span', async () => {
    const { clinic } = await openWithOnePatient();
    await openResults(clinic.nurse);
    await select('Start dates', 'Between two dates');

    await pickDate('First start date', addDays(await clinic.today(), 1));

    expect(await screen.findByText('No patients')).toBeOnTheScreen();
  });

  it('offer a nurse neither the files nor the meaningful change', async () => {
    await openResults((await openCohort()).clinic.nurse);
    await figure(/^Enrolled: 4\./);

    expect(screen.queryByRole('button', { name: /^(Share|Set the meaningful)/ })).toBeNull();
  });
});

describe('Programme results for an administrator', () => {
  it('take a meaningful change with a decimal comma, as a fall where lower is better', async () => {
    await openResults((await openCohort()).admin);
    await press('Set the meaningful change, Stiffness');
    await type('At least this many points', '2,5');

    await press('Save');

    expect(await figure(/reached: First week: 50%. 1 of 2 patients/)).toBeOnTheScreen();
    expect(screen.getByText('A meaningful change is a fall of 2.5 or more.')).toBeOnTheScreen();
  });

  it('refuse a meaningful change of less than nothing', async () => {
    const { clinic, admin } = await openCohort();
    await openResults(admin);
    await press('Set the meaningful change, Stiffness');
    await type('At least this many points', '-2');

    await press('Save');

    expect(await screen.findByText(/Type a number above 0/)).toBeOnTheScreen();
    const [{ scores }] = (await resultsOf(admin, clinic.pathwayId)).questionnaires;
    expect(scores.map(({ meaningfulChange }) => meaningfulChange)).toEqual([null, null]);
  });

  async function sharedText({ device }) {
    await waitFor(() => expect(device.share.files).toHaveLength(1));
    return Buffer.from(device.share.files[0].bytes).toString();
  }

  it('are shared as figures that name nobody', async () => {
    const phone = await openResults((await openWithOnePatient()).admin);

    await press('Share the figures');

    expect(await sharedText(phone)).not.toContain('Margaret');
  });

  it('are shared as rows of patients only after a warning', async () => {
    const phone = await openResults((await openWithOnePatient()).admin);
    await press('Share one row a patient');
    await screen.findByText(/This file names each patient/);

    await press('Share with names');

    expect(await sharedText(phone)).toContain('Margaret Okafor');
  });
});
