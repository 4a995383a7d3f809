import type { PathwayAuthor } from '@mendalong/server/dev/people/pathwayAuthor';
import { firstWeek } from '@mendalong/server/dev/testing/testPathway';
import type { TestServer } from '@mendalong/server/dev/testing/testServer';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { gone, press } from './actions';
import { openAppAt, type Phone } from './phone';
import type { Screen } from './screenStack';

type Presses = (string | RegExp)[];

/** Opens the author's pathway, and then presses each name in turn. */
export function openPathway(
  server: TestServer,
  author: PathwayAuthor,
  ...names: Presses
): Promise<Phone> {
  return openOverEditor(server, author, [], names);
}

/** The same, from its stage "First week". */
export function openFirstWeek(
  server: TestServer,
  author: PathwayAuthor,
  ...names: Presses
): Promise<Phone> {
  const params = { pathwayId: author.pathwayId, stageId: firstWeek.id };
  return openOverEditor(server, author, [{ name: 'PathwayStage', params }], names);
}

async function openOverEditor(
  server: TestServer,
  { admin, pathwayId }: PathwayAuthor,
  screens: Screen[],
  names: Presses
): Promise<Phone> {
  const editor = { name: 'PathwayEditor', params: { pathwayId } };
  const phone = await openAppAt(server, admin, ['Clinic', editor, ...screens]);
  for (const name of names) await press(name);
  return phone;
}

/** Saves the open form, and resolves to the draft as the server then has it. */
export async function saveToDraft(author: PathwayAuthor): Promise<PathwayDefinition> {
  await gone('Save to draft', { after: () => press('Save to draft') });
  return (await author.draft()).definition;
}
