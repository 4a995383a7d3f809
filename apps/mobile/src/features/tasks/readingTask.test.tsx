import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { weightGainRule } from '@mendalong/server/dev/testing/readingRules';
import { taskTemplate, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, press, type } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const WEIGH = 'Weigh yourself';
const weighing = (title) => taskTemplate(title, { kind: 'reading', reading: 'weight' });

async function patientWith(...taskTemplates) {
  const pathway = { ...testPathway, taskTemplates, assessments: [], alertRules: [weightGainRule] };
  const patient = await (await openClinic(server, { pathway })).patient();
  await server.sql(`update users set units = '{"weightUnit": "kg"}'`);
  return patient;
}

async function weigh(kilograms) {
  await press(WEIGH);
  await type('Weight (kg)', kilograms);
  await press('Save entry');
}

it('takes a weight in at most three taps from Today, with the keypad already up', async () => {
  const patient = await patientWith(weighing(WEIGH));
  await openApp(server, patient);
  const tap = jest.fn(press);

  await tap(WEIGH);
  expect(await screen.findByLabelText('Weight (kg)')).toHaveProp('autoFocus', true);
  await type('Weight (kg)', '71,4');
  await tap('Save entry');

  await waitFor(async () =>
    expect(await patient.task(WEIGH)).toMatchObject({ state: 'done', measurement: { value: 71.4 } })
  );
  expect(tap).toHaveBeenCalledTimes(2);
});

it('shows the value and that all is set, with no signal', async () => {
  const phone = await openApp(server, await patientWith(weighing(WEIGH)));
  await screen.findByText(WEIGH);
  await phone.setReception('none');

  await weigh('71.4');

  await press('Done today');
  expect(await screen.findByText('Completed · 71.4 kg')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  expect(screen.getByText("You're all set for today.")).toBeOnTheScreen();
});

it('completes only one of two cards that ask for a weight, with no signal', async () => {
  const phone = await openApp(server, await patientWith(weighing(WEIGH), weighing('Second look')));
  await screen.findByText(WEIGH);
  await phone.setReception('none');

  await weigh('71.4');

  await press('Done today');
  expect(await screen.findAllByText('Completed · 71.4 kg')).toHaveLength(1);
});

it('gives the advice on the reading', async () => {
  const patient = await patientWith(weighing(WEIGH));
  await log(patient, { type: 'weight', value: 70, start: '2027-02-28T12:00:00Z' });
  await openApp(server, patient);

  await weigh('73');

  expect((await screen.findAllByText(weightGainRule.advice))[0]).toBeOnTheScreen();
});

it('keeps a number outside the limits in its field, to be put right', async () => {
  await openApp(server, await patientWith(weighing(WEIGH)));

  await weigh('7140');
  await screen.findByText(/^Weight: /);
  await press('Close');

  expect(await screen.findByDisplayValue('7140')).toBeOnTheScreen();
});

it('offers no tick, and can be skipped', async () => {
  const patient = await patientWith(weighing(WEIGH));
  await openApp(server, patient);
  await press(WEIGH);
  expect(screen.queryByRole('checkbox')).toBeNull();

  await press('Skip, or add a note');
  await press('Skip');
  await choose('Too tired');
  await press('Skip this task');

  await waitFor(async () => expect((await patient.task(WEIGH)).state).toBe('skipped'));
});

it('is due again once its reading is deleted, with no signal', async () => {
  const patient = await patientWith(weighing(WEIGH));
  await log(patient, { type: 'weight', value: 70 });
  const phone = await openApp(server, patient);
  await press('Done today');
  await press(WEIGH);
  await press('Change or delete the reading');
  await press('Delete entry');
  await phone.setReception('none');

  await press('Delete');

  expect(await screen.findByText('Enter the reading')).toBeOnTheScreen();
});
