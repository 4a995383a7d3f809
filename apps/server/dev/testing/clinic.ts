import type { SignedIn } from '@mendalong/shared/contracts/auth';
import type { InvitedCarer } from '@mendalong/shared/contracts/circle';
import type { Enrolled, EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { Provider } from '@mendalong/shared/contracts/profile';
import { addDays } from '@mendalong/shared/rules/calendar';
import { randomUUID } from 'node:crypto';
import {
  Carer,
  carerRequest,
  inviteCarer,
  type CarerInvitation,
  type CarerOptions,
} from '../people/circle';
import { bodyOf, signIn } from '../people/client';
import { inviteCodeIn, type Invitation } from '../people/invitee';
import { Member } from '../people/member';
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

export interface OpenedClinic {
  providerId: string;
  pathwayId: string;
  nurse: SignedIn;
}

export type JoinedPatient = Enrolled & { signedIn: SignedIn };
export type JoinedCarer = JoinedPatient & InvitedCarer;

/** A provider with one nurse and one published pathway. */
export async function openClinic(
  server: TestServer,
  { pathway = testPathway, ...provider }: ClinicOptions = {}
): Promise<Clinic> {
  const { providerId, pathwayId, nurse } = await bodyOf<OpenedClinic>(
    server.visitor.post('/test/clinics', {
      provider: {
        name: 'Alder Clinic',
        timeZone: 'America/New_York',
        country: 'US',
        careTeamPhone: '+12025550100',
        emergencyPhone: '911',
        monitoringHours: 'Monday to Friday, 8 am to 6 pm',
        ...provider,
      },
      pathway: newPathway('Knee replacement', pathway),
      nurse: newStaffMember({}),
    })
  );
  return new Clinic(server, providerId, pathwayId, new StaffMember(server.url, nurse));
}

export class Clinic {
  constructor(
    readonly server: TestServer,
    readonly providerId: string,
    readonly pathwayId: string,
    public nurse: StaffMember
  ) {}

  async addStaff(options: StaffOptions): Promise<StaffMember> {
    const member = { ...newStaffMember(options), providerId: this.providerId };
    const signedIn = await bodyOf<SignedIn>(this.server.visitor.post('/test/staff', member));
    return new StaffMember(this.server.url, signedIn);
  }

  addPathway(name: string, definition: PathwayDefinition): Promise<string> {
    const pathway = { ...newPathway(name, definition), providerId: this.providerId };
    return bodyOf(this.server.visitor.post('/test/pathways', pathway));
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
    const { signedIn, enrolmentId } = await bodyOf<JoinedPatient>(
      this.server.visitor.post('/test/patients', {
        inviterToken: this.nurse.signedIn.token,
        request: await this.enrolRequest(options),
        password: PASSWORD,
      })
    );
    return new Member(this.server.url, signedIn, enrolmentId);
  }

  /** Someone whom the patient has invited into their circle, and who has not joined it. */
  async carerInvite(patient: Member, options: CarerOptions = {}): Promise<CarerInvitation> {
    const request = { email: newAddress(), phone: '', ...options };
    const { memberId } = await bodyOf(inviteCarer(patient, request));
    const address = request.channel === 'sms' ? request.phone : request.email;
    const code = inviteCodeIn(await this.server.messages(), address);
    // Read from the database, because asking as the nurse would add to the audit log.
    const [{ dateOfBirth } = { dateOfBirth: '' }] = await this.server.sql<{ dateOfBirth: string }>(
      'select date_of_birth as "dateOfBirth" from users where id = $1',
      [patient.id]
    );
    return { enrolmentId: patient.enrolmentId, memberId, code, dateOfBirth, password: PASSWORD };
  }

  /** A carer who has joined and consented. They may only follow, unless `options` say otherwise. */
  async carer(patient: Member, options: CarerOptions = {}): Promise<Carer> {
    const { signedIn, ...place } = await bodyOf<JoinedCarer>(
      this.server.visitor.post('/test/carers', {
        inviterToken: patient.signedIn.token,
        enrolmentId: patient.enrolmentId,
        request: carerRequest({ email: newAddress(), ...options }),
        password: PASSWORD,
      })
    );
    return new Carer({ apiUrl: this.server.url, signedIn }, place);
  }
}

export function newAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.test`;
}

function newPathway(name: string, definition: PathwayDefinition): object {
  return { name, treatment: name, definition };
}

function newStaffMember(options: StaffOptions): object {
  return {
    role: 'staff',
    name: 'Nora Lindqvist',
    email: newAddress(),
    phone: null,
    password: PASSWORD,
    ...options,
  };
}
