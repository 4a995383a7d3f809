import { beforeEach, describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { openClinic } from '#dev/testing/clinic';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

describe('enrolling a patient for a colleague', () => {
  let clinic;
  let colleague;
  beforeEach(async () => {
    clinic = await openClinic(server);
    colleague = await clinic.addStaff({ name: 'Priya Shah' });
  });

  async function enrolFor(assignee) {
    const request = await clinic.enrolRequest({});
    return clinic.nurse.post('/enrolments', { ...request, assigneeId: assignee.id });
  }

  it('assigns the patient to the colleague', async () => {
    const enrolled = await bodyOf(enrolFor(colleague));

    expect((await clinic.nurse.detailOf(enrolled)).assignedStaffName).toBe('Priya Shah');
  });

  it('records who enrolled and who was assigned, and no hand-over', async () => {
    const enrolled = await bodyOf(enrolFor(colleague));

    expect(await clinic.nurse.historyOf(enrolled)).toMatchObject([
      { event: { kind: 'enrolled' }, actorName: clinic.nurse.name, assigneeName: 'Priya Shah' },
    ]);
  });

  it('writes to the colleague once for a run of patients', async () => {
    for (let count = 0; count < 3; count++) await bodyOf(enrolFor(colleague));

    expect(await server.messagesTo(colleague.email)).toMatchObject([
      { title: 'Newly enrolled for you' },
    ]);
  });

  it('writes nothing to a nurse who takes the patient herself', async () => {
    await bodyOf(enrolFor(clinic.nurse));

    expect(await server.messagesTo(clinic.nurse.email)).toEqual([]);
  });

  it('refuses another provider’s nurse', async () => {
    const { nurse } = await openClinic(server);

    expect((await enrolFor(nurse)).body.fields).toMatchObject([{ path: 'assigneeId' }]);
  });

  it('refuses a colleague who is deactivated at the same moment', async () => {
    const admin = await clinic.addStaff({ role: 'admin' });
    const request = { ...(await clinic.enrolRequest({})), assigneeId: colleague.id };
    const roadblock = await Roadblock.raise(server.running.databaseUrl, 'lock pathways');
    const enrolling = clinic.nurse.post('/enrolments', request);
    await roadblock.reached();

    await bodyOf(admin.post(`/staff/${colleague.id}/deactivation`, {}));
    await roadblock.lift();

    expect((await enrolling).body.fields).toMatchObject([{ path: 'assigneeId' }]);
  });
});
