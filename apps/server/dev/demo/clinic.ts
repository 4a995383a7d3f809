import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import heartFailure from '../../src/features/pathways/starters/heartFailure.json' with { type: 'json' };
import kneeReplacement from '../../src/features/pathways/starters/kneeReplacement.json' with { type: 'json' };
import { starters } from '#features/pathways/starters/starters';
import type { DevServer } from '../devServer';
import { addPathway, addProvider, addStaffMember } from '../clinicShortcuts';
import { DEMO_PASSWORD, demoAdmin, demoNurse } from './logins';
import { withClips } from './withClips';

export const DEMO_TIME_ZONE = 'America/New_York';

export interface DemoPathwayIds {
  knee: string;
  heart: string;
}

export async function foundDemoClinic(
  server: DevServer,
  mediaDir: string
): Promise<DemoPathwayIds> {
  const providerId = await addProvider(server, {
    name: 'Riverside Health',
    timeZone: DEMO_TIME_ZONE,
    country: 'US',
    careTeamPhone: '+12025550100',
    emergencyPhone: '911',
    monitoringHours: 'Monday to Friday, 8 am to 6 pm',
  });
  await cp(new URL('riverside.png', import.meta.url), join(mediaDir, 'logos', 'riverside.png'));
  await server.database.run(`update providers set logo_file = 'riverside.png' where id = $1`, [
    providerId,
  ]);

  await addStaffMember(server, {
    ...demoNurse,
    providerId,
    role: 'staff',
    password: DEMO_PASSWORD,
  });
  await addStaffMember(server, {
    ...demoAdmin,
    providerId,
    role: 'admin',
    password: DEMO_PASSWORD,
  });

  const definition = await withClips(server, providerId, starters.kneeReplacement);
  return {
    knee: await addPathway(server, { ...kneeReplacement, providerId, definition }),
    heart: await addPathway(server, {
      ...heartFailure,
      providerId,
      definition: starters.heartFailure,
    }),
  };
}
