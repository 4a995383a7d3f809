import type { PathwayAuthor } from '@mendalong/server/dev/people/pathwayAuthor';
import type { TestServer } from '@mendalong/server/dev/testing/testServer';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { gone, press } from './actions';
import { openApp, type Phone } from './phone';

/** Opens the list of pathways, and then presses each name in turn. */
export async function openPathways(
  server: TestServer,
  { admin }: PathwayAuthor,
  ...path: (string | RegExp)[]
): Promise<Phone> {
  const phone = await openApp(server, admin);
  for (const name of ['Clinic', /Pathways/, ...path]) await press(name);
  return phone;
}

/** Saves the open form, and resolves to the draft as the server then has it. */
export async function saveToDraft(author: PathwayAuthor): Promise<PathwayDefinition> {
  await press('Save to draft');
  await gone('Save to draft');
  return (await author.draft()).definition;
}
