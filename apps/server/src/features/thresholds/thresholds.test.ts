import { describe, expect, it } from 'vitest';
import { log } from '../../../dev/people/readings';
import { openClinic } from '../../../dev/testing/clinic';
import { fastHeartRule, pathwayWatching } from '../../../dev/testing/readingRules';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

async function heartPatient() {
  const clinic = await openClinic(server, { pathway: pathwayWatching(fastHeartRule) });
  const patient = await clinic.patient();
  const path = `/enrolments/${patient.enrolmentId}/thresholds/${fastHeartRule.id}`;
  return { clinic, patient, setThreshold: (threshold) => clinic.nurse.put(path, { threshold }) };
}

describe('a threshold for one patient', () => {
  it('judges their readings in place of the pathway’s', async () => {
    const { clinic, patient, setThreshold } = await heartPatient();
    await setThreshold(100);

    await log(patient, { type: 'heart_rate', value: 110 });

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ rule: { threshold: 100 } }]);
  });

  it('leaves other patients with the pathway’s', async () => {
    const { clinic, setThreshold } = await heartPatient();
    const other = await clinic.patient();

    await setThreshold(100);

    expect((await other.today()).rules[0].threshold).toBe(120);
  });

  it('can be returned to the pathway’s', async () => {
    const { patient, setThreshold } = await heartPatient();
    await setThreshold(100);

    await setThreshold(null);

    expect((await patient.today()).rules[0].threshold).toBe(120);
  });

  it('is refused where no reading could ever break it', async () => {
    const { setThreshold } = await heartPatient();

    expect((await setThreshold(1000)).status).toBe(400);
  });
});
