import type { Enrolled, EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { Provider } from '@mendalong/shared/contracts/profile';
import { addDays } from '@mendalong/shared/rules/calendar';
import { randomUUID } from 'node:crypto';
import { Carer, inviteCarer, type CarerInvitation, type CarerOptions } from '../people/circle';
import { bodyOf, signIn } from '../people/client';
import { inviteCodeIn, redeem, type Invitation } from '../people/invitee';
import type { Member } from '../people/member';
import { StaffMember } from '../people/staffMember';
import { testPathway } from './testPathway';
import type { TestServer } from './testServer';

export const PASSWORD = 'lantern meadow river';

interface StaffOptions {
  role?: 'staff' | 'admin';
  name?: string;
  email?: string;
  phone?: string;
}

interface PatientOptions extends Partial<EnrolRequest> {
  /** Sets the start date so that today is this day. The default is 1. */
  stageDay?: number;
}

interface ClinicOptions extends Partial<Provider> {
  pathway?: PathwayDefinition;
}

/** A provider with one nurse and one published pathway. */
export async function openClinic(
  server: TestServer,
  { pathway = testPathway, ...provider }: ClinicOptions = {}
): Promise<Clinic> {
  const providerId = await bodyOf<string>(
    server.visitor.post('/test/providers', {
      name: 'Alder Clinic',
      timeZone: 'America/New_York',
      country: 'US',
      careTeamPhone: '+12025550100',
      emergencyPhone: '911',
      monitoringHours: 'Monday to Friday, 8 am to 6 pm',
      ...provider,
    })
  );
  const pathwayId = await addPathway(server, providerId, 'Knee replacement', pathway);
  return new Clinic(server, providerId, pathwayId, await addStaff(server, providerId, {}));
}

export class Clinic {
  constructor(
    readonly server: TestServer,
    readonly providerId: string,
    readonly pathwayId: string,
    public nurse: StaffMember
  ) {}

  addStaff(options: StaffOptions): Promise<StaffMember> {
    return addStaff(this.server, this.providerId, options);
  }

  addPathway(name: string, definition: PathwayDefinition): Promise<string> {
    return addPathway(this.server, this.providerId, name, definition);
  }

  /** An administrator replaces the terms that everyone has accepted. */
  async publishTerms(): Promise<void> {
    const admin = await this.addStaff({ role: 'admin' });
    const wording = {
      en: { terms: 'Our new terms.', dataUseNotice: 'Our new notice.' },
      es: { terms: 'Nuestras nuevas condiciones.', dataUseNotice: 'Nuestro nuevo aviso.' },
    };
    await bodyOf(admin.post('/provider/terms', { replacesVersion: 1, wording }));
  }

  /** Staff are signed out after 12 hours, so the nurse signs in again on the new day. */
  async daysLater(days: number): Promise<void> {
    await this.server.advance({ days });
    await this.signNurseIn();
  }

  async signNurseIn(): Promise<void> {
    const { url } = this.server;
    this.nurse = new StaffMember(url, await signIn(url, this.nurse.email ?? '', PASSWORD));
  }

  /** Today's date at the clinic. */
  async today(): Promise<string> {
    const { timeZone } = this.nurse.signedIn.profile.provider;
    return new Date(await this.nurse.serverTime()).toLocaleDateString('sv', { timeZone });
  }

  async enrolRequest({ stageDay = 1, ...fields }: PatientOptions = {}): Promise<EnrolRequest> {
    return {
      name: 'Margaret Okafor',
      dateOfBirth: '1952-04-17',
      channel: 'email',
      email: newAddress(),
      phone: '',
      language: 'en',
      pathwayId: this.pathwayId,
      startDate: addDays(await this.today(), 1 - stageDay),
      ...fields,
    };
  }

  /** A patient who has an invite and has not used it. */
  async invite(options: PatientOptions = {}): Promise<Invitation> {
    const request = await this.enrolRequest(options);
    const { enrolmentId } = await bodyOf(this.nurse.post<Enrolled>('/enrolments', request));
    const address = request.channel === 'sms' ? request.phone : request.email;
    const code = inviteCodeIn(await this.server.messages(), address);
    return { enrolmentId, code, dateOfBirth: request.dateOfBirth, password: PASSWORD };
  }

  /** A patient who has joined and consented. */
  async patient(options: PatientOptions = {}): Promise<Member> {
    const patient = await redeem(this.server.url, await this.invite(options));
    return patient.consent();
  }

  /** Someone whom the patient has invited into their circle, and who has not joined it. */
  async carerInvite(patient: Member, options: CarerOptions = {}): Promise<CarerInvitation> {
    const request = { email: newAddress(), phone: '', ...options };
    const { memberId } = await bodyOf(inviteCarer(patient, request));
    const address = request.channel === 'sms' ? request.phone : request.email;
    const code = inviteCodeIn(await this.server.messages(), address);
    // Not asked of the nurse, whose reading it would show in the audit log.
    const [{ dateOfBirth } = { dateOfBirth: '' }] = await this.server.sql<{ dateOfBirth: string }>(
      'select date_of_birth as "dateOfBirth" from users where id = $1',
      [patient.id]
    );
    return { enrolmentId: patient.enrolmentId, memberId, code, dateOfBirth, password: PASSWORD };
  }

  /** A carer who has joined and consented. They may only follow, unless `options` say otherwise. */
  async carer(patient: Member, options: CarerOptions = {}): Promise<Carer> {
    const invitation = await this.carerInvite(patient, options);
    return new Carer(await redeem(this.server.url, invitation), invitation).consent();
  }
}

export function newAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.test`;
}

function addPathway(
  server: TestServer,
  providerId: string,
  name: string,
  definition: PathwayDefinition
): Promise<string> {
  return bodyOf(
    server.visitor.post('/test/pathways', { providerId, name, treatment: name, definition })
  );
}

async function addStaff(
  server: TestServer,
  providerId: string,
  options: StaffOptions
): Promise<StaffMember> {
  const member = {
    role: 'staff',
    name: 'Nora Lindqvist',
    email: newAddress(),
    phone: null,
    ...options,
  };
  await bodyOf(server.visitor.post('/test/staff', { ...member, providerId, password: PASSWORD }));
  return new StaffMember(server.url, await signIn(server.url, member.email, PASSWORD)).consent();
}
