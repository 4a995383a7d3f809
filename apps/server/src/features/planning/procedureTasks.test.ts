import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { oneTaskPathway } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { gettingReady, taskTemplate } from '#dev/testing/testPathway';

const server = serverForTests();

// Every test begins at 10:00 on 1 March, in New York. The procedure is on the 3rd.
const at = (day, time) => new Date(`2027-03-0${day}T${time}:00-05:00`).toISOString();

const secondDose = taskTemplate('Second dose', {
  stageId: gettingReady.id,
  frequency: 'once',
  offsets: [{ slot: 0, minutes: -5 * 60 }],
  dayFrom: 0,
  dayTo: 1,
});

async function patientBookedFor(startTime, startDate = '2027-03-03') {
  const pathway = { ...oneTaskPathway, taskTemplates: [secondDose] };
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient({ startDate, startTime });
  const rebook = async (newTime, newDate = startDate) => {
    await clinic.signNurseIn();
    const booking = { startDate: newDate, startTime: newTime };
    await clinic.nurse.post(`/enrolments/${patient.enrolmentId}/start-date`, booking);
  };
  return { clinic, patient, rebook };
}

async function weekOf(patient) {
  const days = [await patient.today(), ...(await patient.plan()).days];
  return days
    .flatMap(({ tasks }) => tasks)
    .map(({ dueDate, dueAt, needsCall, state }) => [
      dueDate,
      needsCall ? 'call' : new Date(dueAt).toISOString(),
      state,
    ]);
}

describe('a task that counts from the procedure', () => {
  it('falls that long before it', async () => {
    const { patient } = await patientBookedFor('11:00');

    expect(await weekOf(patient)).toEqual([['2027-03-03', at(3, '06:00'), 'due']]);
  });

  it('falls on the evening before an early procedure', async () => {
    const { patient } = await patientBookedFor('04:00');

    expect(await weekOf(patient)).toEqual([['2027-03-02', at(2, '23:00'), 'due']]);
  });

  it('counts real hours when the clocks go forward', async () => {
    await server.travelTo('2027-03-12T15:00:00Z');

    const { patient } = await patientBookedFor('05:30', '2027-03-14');

    expect(await weekOf(patient)).toEqual([['2027-03-13', '2027-03-14T04:30:00.000Z', 'due']]);
  });

  it('moves with the time', async () => {
    const { patient, rebook } = await patientBookedFor('04:00');
    await server.travelTo(at(2, '12:00'));

    await rebook('13:00');

    expect(await weekOf(patient)).toEqual([['2027-03-03', at(3, '08:00'), 'due']]);
  });

  it('is not repeated by a new time once it is done', async () => {
    const { patient, rebook } = await patientBookedFor('04:00');
    await server.travelTo(at(2, '23:00'));
    await patient.complete('Second dose');

    await rebook('13:00');

    expect(await weekOf(patient)).toEqual([['2027-03-02', at(2, '23:00'), 'done']]);
  });

  it('is not repeated when it was done on the old time with no signal', async () => {
    const { patient, rebook } = await patientBookedFor('04:00');
    await server.travelTo(at(2, '23:00'));
    const tick = await patient.taskRecord(await patient.task('Second dose'));
    await rebook('13:00');
    await server.travelTo(at(3, '07:00'));

    await patient.sync(tick);

    expect(await weekOf(patient)).toEqual([]);
  });

  it('is asked for again before a new date', async () => {
    const { patient, rebook } = await patientBookedFor('11:00');
    await server.travelTo(at(3, '06:00'));
    await patient.complete('Second dose');

    await rebook('11:00', '2027-03-08');

    expect(await weekOf(patient)).toEqual([
      ['2027-03-03', at(3, '06:00'), 'done'],
      ['2027-03-08', at(8, '06:00'), 'due'],
    ]);
  });

  it('is asked for again when the procedure is put off by one day', async () => {
    const { patient, rebook } = await patientBookedFor('04:00');
    await server.travelTo(at(2, '23:00'));
    await patient.complete('Second dose');
    await server.travelTo(at(3, '03:00'));

    await rebook('04:00', '2027-03-04');

    expect(await weekOf(patient)).toEqual([['2027-03-03', at(3, '23:00'), 'due']]);
  });
});

describe('the patient is told to call', () => {
  it('on each day that the task could fall on, while the time is not set', async () => {
    const { patient } = await patientBookedFor(undefined);

    expect(await weekOf(patient)).toEqual([
      ['2027-03-02', 'call', 'due'],
      ['2027-03-03', 'call', 'due'],
    ]);
  });

  it('and misses nothing by it', async () => {
    const { clinic, patient } = await patientBookedFor(undefined);

    await clinic.daysLater(4);

    expect(await clinic.nurse.tasksOf(patient)).toEqual([]);
  });

  it('until the time is set', async () => {
    const { patient, rebook } = await patientBookedFor(undefined);
    await server.travelTo(at(3, '05:00'));

    await rebook('11:00');

    expect(await weekOf(patient)).toEqual([['2027-03-03', at(3, '06:00'), 'due']]);
  });

  it('when a new time leaves the task earlier today', async () => {
    const { patient, rebook } = await patientBookedFor('15:00');
    await server.travelTo(at(3, '08:00'));

    await rebook('11:00');

    expect(await weekOf(patient)).toEqual([['2027-03-03', 'call', 'due']]);
  });

  it('when a new time leaves the task on yesterday', async () => {
    const { patient, rebook } = await patientBookedFor('15:00');
    await server.travelTo(at(3, '01:00'));

    await rebook('04:00');

    expect(await weekOf(patient)).toEqual([['2027-03-03', 'call', 'due']]);
  });

  it('when a new time moves a task that was already late further back', async () => {
    const { patient, rebook } = await patientBookedFor('13:00');
    await server.travelTo(at(3, '08:10'));

    await rebook('09:00');

    expect(await weekOf(patient)).toEqual([['2027-03-03', 'call', 'due']]);
  });

  it('on the next morning too, if they joined after its time', async () => {
    await server.travelTo(at(2, '23:30'));

    const { patient } = await patientBookedFor('04:00');

    expect((await weekOf(patient)).map(([, when]) => when)).toEqual(['call', 'call']);
  });
});
