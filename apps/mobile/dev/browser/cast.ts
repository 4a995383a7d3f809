import { removeCarer } from '@mendalong/server/dev/people/circle';
import { sendReply, sendUpdate } from '@mendalong/server/dev/people/correspondence';
import { pair } from '@mendalong/server/dev/people/devices';
import { redeem } from '@mendalong/server/dev/people/invitee';
import type { Member } from '@mendalong/server/dev/people/member';
import { PathwayAuthor } from '@mendalong/server/dev/people/pathwayAuthor';
import { log } from '@mendalong/server/dev/people/readings';
import type { Clinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { addVideoPathway } from '@mendalong/server/dev/testing/videoPathway';
import type { Page } from 'playwright-core';
import type { Preview } from './preview';
import { tap } from './tap';

const TRANSLATIONS = 'Key,Original,Translation\nname,Knee replacement,Prótesis de rodilla';

const QUESTIONNAIRE = {
  resourceType: 'Questionnaire',
  title: 'Your nights',
  item: [
    { type: 'integer', text: 'How often did you wake?' },
    { type: 'text', text: 'Anything else?' },
  ],
};

/** Each opens the app as one kind of person, with enough behind them to fill their screens. */
export const cast = {
  visitor,
  invitee,
  newcomer,
  formerCarer,
  oldAppUser,
  offlinePatient,
  meterOwner,
  patient,
  nurse,
  admin,
};

export type Who = keyof typeof cast;

function visitor(preview: Preview): Promise<Page> {
  return preview.open();
}

async function invitee(preview: Preview, clinic: Clinic): Promise<Page> {
  const { code } = await clinic.invite();
  return preview.open(`/join/${code}`);
}

async function newcomer(preview: Preview, clinic: Clinic): Promise<Page> {
  return preview.signIn(await redeem(preview.server.url, await clinic.invite()));
}

async function oldAppUser(preview: Preview, clinic: Clinic): Promise<Page> {
  const page = await preview.signIn(await clinic.patient());
  await page.getByRole('checkbox', { name: 'Ankle pumps' }).waitFor();
  await page.evaluate(() => sessionStorage.setItem('appVersion', '0.1.9'));
  await page.reload();
  return page;
}

async function formerCarer(preview: Preview, clinic: Clinic): Promise<Page> {
  const mother = await clinic.patient();
  const daughter = await clinic.carer(mother);
  await removeCarer(mother, daughter);
  return preview.signIn(daughter);
}

async function offlinePatient(preview: Preview, clinic: Clinic): Promise<Page> {
  const page = await preview.signIn(await clinic.patient());
  const task = page.getByRole('checkbox', { name: 'Ankle pumps' });
  await task.waitFor();
  await preview.cutOffServer(page);
  await tap(task);
  return page;
}

/** Has added a meter, and left the question about what it holds. */
async function meterOwner(preview: Preview, clinic: Clinic): Promise<Page> {
  const page = await preview.signIn(await clinic.patient());
  await tap(page.getByRole('tab', { name: 'Account' }));
  for (const name of ['Devices', 'Add a device', 'Hazel Gluco 5']) {
    await tap(page.getByRole('button', { name }));
  }
  await page.getByText(/^(Is this your reading|Which readings are yours)/).waitFor();
  await page.reload();
  return page;
}

async function patient(preview: Preview, clinic: Clinic): Promise<Page> {
  const pathwayId = await addVideoPathway(clinic);
  const walter = await clinic.patient({ name: 'Walter Brandt', pathwayId, stageDay: 7 });
  await fillRecord(clinic, walter);
  return preview.signIn(walter);
}

async function nurse(preview: Preview, clinic: Clinic): Promise<Page> {
  const margaret = await clinic.patient({ stageDay: 7 });
  await fillRecord(clinic, margaret);
  await margaret.answer('Pain check', pain(9));
  return preview.signIn(clinic.nurse);
}

async function admin(preview: Preview, clinic: Clinic): Promise<Page> {
  const leaver = await clinic.patient();
  await leaver.requestDeletion();
  const samuel = await clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' });
  await new PathwayAuthor(samuel, clinic.pathwayId).edit({}, { treatment: 'A new knee' });
  const page = await preview.signIn(samuel);
  page.on('filechooser', async (chooser) => {
    const isTranslating = await page.getByText('Read a translated file').isVisible();
    const content = isTranslating ? TRANSLATIONS : JSON.stringify(QUESTIONNAIRE);
    await chooser.setFiles({
      name: 'chosen',
      mimeType: 'text/plain',
      buffer: Buffer.from(content),
    });
  });
  return page;
}

async function fillRecord(clinic: Clinic, member: Member): Promise<void> {
  await clinic.carer(member);
  await pair(member, { name: 'Larch Scale 20', kind: 'weight', bleId: 'out-of-reach' });
  await log(member, { type: 'steps', value: 1200 }, { type: 'weight', value: 71 });
  await sendReply(member, await sendUpdate(clinic.nurse, member));
}
