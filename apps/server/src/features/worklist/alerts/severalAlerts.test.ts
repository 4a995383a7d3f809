import { describe, expect, it } from 'vitest';
import { log } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';
import { threeAlertsPathway } from '#dev/testing/threeAlerts';

const server = serverForTests();

async function threeAlerts() {
  const clinic = await openClinic(server, { pathway: threeAlertsPathway });
  const { nurse } = clinic;
  const patient = await clinic.patient();
  const painCheck = await patient.assessment('Pain check');
  await patient.answer('Pain check', pain(9));
  const seen = await nurse.alertsOf(patient);
  const post = (step, listed = seen) =>
    nurse.post(`/enrolments/${patient.enrolmentId}/alerts/${step}`, {
      note: 'Phoned her.',
      alerts: listed.map(({ id }) => ({ alertId: id, seenBreaches: 1 })),
    });
  const read = async (pick) => {
    const alerts = await nurse.alertsOf(patient);
    return seen.map(({ id }) => pick(alerts.find((alert) => alert.id === id)));
  };
  return {
    clinic,
    patient,
    seen,
    post,
    breakLowRuleAgain: async () => patient.sync(await patient.responseRecord(painCheck, pain(4))),
    states: () => read(({ state }) => state),
    notes: () => read(({ history }) => history.map(({ note }) => note)),
  };
}

describe.each([
  ['acknowledge', 'acknowledged'],
  ['resolve', 'resolved'],
])('Several alerts at once: %s', (step, state) => {
  it('handles the listed ones, and leaves the rest', async () => {
    const { post, seen, states } = await threeAlerts();

    await post(step, seen.slice(0, 2));

    expect(await states()).toEqual([state, state, 'open']);
  });

  it('handles none if one has a breach that was not seen', async () => {
    const { post, breakLowRuleAgain, states } = await threeAlerts();
    await breakLowRuleAgain();

    const reply = await post(step);

    expect(reply.body.code).toBe('unseen_breach');
    expect(await states()).toEqual(['open', 'open', 'open']);
  });

  it('handles none if one belongs to another patient', async () => {
    const { clinic, post, seen, states } = await threeAlerts();
    const other = await clinic.patient({ name: 'Walter Brandt', dateOfBirth: '1949-02-03' });
    await other.answer('Pain check', pain(9));

    const reply = await post(step, [...seen, ...(await clinic.nurse.alertsOf(other))]);

    expect(reply.status).toBe(404);
    expect(await states()).toEqual(['open', 'open', 'open']);
  });

  it('leaves open an alert that arrived meanwhile, and names it in the reply', async () => {
    const { clinic, patient, post } = await threeAlerts();
    await log(patient, { type: 'blood_pressure', value: 190, value2: 90 });

    const reply = await post(step);

    const open = (await clinic.nurse.alertsOf(patient)).filter((alert) => alert.state === 'open');
    expect(open).toHaveLength(1);
    expect(reply.body.unresolvedIds).toContain(open[0].id);
  });

  it('adds nothing when it is sent again', async () => {
    const { post, notes } = await threeAlerts();
    await post(step);

    const reply = await post(step);

    expect(reply.status).toBeLessThan(300);
    expect((await notes()).flat()).toHaveLength(3);
  });

  it('counts an alert that is listed twice once', async () => {
    const { post, seen, notes } = await threeAlerts();

    await post(step, [...seen, ...seen]);

    expect((await notes()).flat()).toHaveLength(3);
  });

  it('handles the others when a colleague has resolved one', async () => {
    const { clinic, patient, post, seen, states } = await threeAlerts();
    await (await clinic.addStaff({})).resolve(patient, seen[0]);

    await post(step);

    expect(await states()).toEqual(['resolved', state, state]);
  });
});

it('adds the note, once, to an alert that a colleague resolved meanwhile', async () => {
  const { clinic, patient, post, seen, notes } = await threeAlerts();
  await (await clinic.addStaff({})).resolve(patient, seen[0], 'Spoke to her son.');

  await post('resolve');
  await post('resolve');

  expect(await notes()).toEqual([
    ['Spoke to her son.', 'Phoned her.'],
    ['Phoned her.'],
    ['Phoned her.'],
  ]);
});
