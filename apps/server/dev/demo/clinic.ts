import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { OpeningHoursService } from '#features/clinic/settings/openingHours.service';
import { colonoscopy } from '#features/pathways/starters/colonoscopy/pathway';
import { heartFailure } from '#features/pathways/starters/heartFailure/pathway';
import { kneeReplacement } from '#features/pathways/starters/kneeReplacement/pathway';
import type { DevServer } from '../devServer';
import { addPathway, addProvider, addStaffMember } from '../clinicShortcuts';
import { DEMO_PASSWORD, demoAdmin, demoNurse } from './logins';
import type { DemoPathway } from './patients';
import { withClips } from './withClips';
import { withPictures } from './withPictures';

export const DEMO_TIME_ZONE = 'America/New_York';

export type DemoPathwayIds = Record<DemoPathway, string>;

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
    spanishHours: 'De lunes a viernes, de 8:00 a 18:00',
  });
  await cp(new URL('riverside.png', import.meta.url), join(mediaDir, 'logos', 'riverside.png'));
  await server.database.run(`update providers set logo_file = 'riverside.png' where id = $1`, [
    providerId,
  ]);

  const nurseId = await addStaffMember(server, {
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
  // The nurse is on call too, so that the demo's alerts reach her at any hour.
  await server.app.get(OpeningHoursService).set(providerId, {
    spans: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, opensAt: '08:00', closesAt: '18:00' })),
    onCallId: nurseId,
    outOfHoursPhone: '+12025550177',
  });

  const filmed = await withClips(server, providerId, kneeReplacement.definition);
  const definition = await withPictures(server, providerId, filmed);
  return {
    kneeReplacement: await addPathway(server, { ...kneeReplacement, providerId, definition }),
    heartFailure: await addPathway(server, { ...heartFailure, providerId }),
    colonoscopy: await addPathway(server, { ...colonoscopy, providerId }),
  };
}
