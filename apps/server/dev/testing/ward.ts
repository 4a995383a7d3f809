import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { SyncResult } from '@mendalong/shared/contracts/sync';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { AlertingService } from '#features/monitoring/alerting.service';
import type { DevServer } from '../devServer';
import { LiveClient } from '../people/liveClient';
import type { Member } from '../people/member';
import type { StaffMember } from '../people/staffMember';
import { openClinic, type Clinic } from './clinic';
import { pain, painRule } from './testPathway';
import type { TestServer } from './testServer';

interface Ward {
  clinic: Clinic;
  nurse: StaffMember;
  patient: Member;
  /** Breaks the high pain rule, as often as it is called. */
  reportPain: () => Promise<SyncResult[]>;
  alert: () => Promise<Alert | undefined>;
}

/** A nurse and one patient, who has not raised an alert yet. */
export async function openWard(server: TestServer, nursePhone?: string): Promise<Ward> {
  const clinic = await openClinic(server);
  if (nursePhone) clinic.nurse = await clinic.addStaff({ phone: nursePhone });
  const { nurse } = clinic;
  const patient = await clinic.patient();
  const painCheck = await patient.assessment('Pain check');
  return {
    clinic,
    nurse,
    patient,
    reportPain: async () => patient.sync(await patient.responseRecord(painCheck, pain(9))),
    alert: async () => (await nurse.alertsOf(patient))[0],
  };
}

/** A ward with an administrator, and a high alert that has just opened. */
export async function wardWithAlert(server: TestServer): Promise<Ward & { admin: StaffMember }> {
  const ward = await openWard(server);
  const admin = await ward.clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' });
  await ward.reportPain();
  return { ...ward, admin };
}

/** Opens that many high alerts in one moment, each for a rule of its own. */
export function openHighAlerts(
  { app, clock, database }: DevServer,
  patient: Member,
  total: number
): Promise<void> {
  const breaches = Array.from({ length: total }, () => ({
    rule: { ...painRule, id: randomUUID() },
    value: 9,
    valueLabel: null,
    subject: null,
  }));
  const cause = { entryId: null, occurredAt: clock.now().toISOString() };
  return database.transaction((tx) =>
    app.get(AlertingService).raise(tx, patient.enrolmentId, breaches, cause)
  );
}

/** Their phone shows the push and says so, whether or not anyone looks. */
export async function showPushTo(server: TestServer, staff: StaffMember): Promise<void> {
  const phone = await LiveClient.connect(staff);
  const { id } = await phone.firstPush();
  phone.send({ kind: 'shown', pushId: id });
  const shown = 'select from pushes where id = $1 and shown_at is not null';
  await expect.poll(() => server.sql(shown, [id]), { timeout: 20_000 }).toHaveLength(1);
}
