import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { PathwaysRepository } from '#features/pathways/pathways.repository';
import { VersionsRepository } from '#features/pathways/versions.repository';
import {
  ProvidersRepository,
  type NewProvider,
} from '#features/people/providers/providers.repository';
import { PasswordsService } from '#features/people/users/passwords.service';
import { UsersRepository } from '#features/people/users/users.repository';
import type { DevServer } from './devServer';

export interface NewStaffMember {
  providerId: string;
  role: 'staff' | 'admin';
  name: string;
  email: string;
  phone: string | null;
  password: string;
}

export interface NewPathway {
  providerId: string;
  name: string;
  treatment: string;
  definition: PathwayDefinition;
}

// Shortcuts to a working clinic, for the demo and for tests. All else goes through the API.

export function addProvider(
  { app, database, clock }: DevServer,
  provider: NewProvider
): Promise<string> {
  return app.get(ProvidersRepository).insert(database, provider, clock.now());
}

export async function addStaffMember(
  { app, database, clock }: DevServer,
  member: NewStaffMember
): Promise<string> {
  const users = app.get(UsersRepository);
  const userId = await users.insertInvited(
    database,
    { ...member, dateOfBirth: '1985-06-15', language: 'en' },
    clock.now()
  );
  await users.activate(database, userId, await app.get(PasswordsService).hashNew(member.password));
  return userId;
}

export function addPathway(
  { app, database, clock }: DevServer,
  pathway: NewPathway
): Promise<string> {
  return database.transaction(async (tx) => {
    const pathwayId = await app.get(PathwaysRepository).insert(tx, pathway.providerId, pathway);
    await app.get(VersionsRepository).publish(tx, pathwayId, pathway.definition, clock.now());
    return pathwayId;
  });
}
