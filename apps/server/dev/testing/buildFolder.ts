import { mkdtemp, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type InputOption } from 'rolldown';
import buildOptions from '../../rolldown.config';

/**
 * Builds as `npm run build` does, but into a new folder, so that tests cannot disturb one another.
 * The folder is inside the server's own, for its libraries to be found.
 */
export async function buildFolder(
  serverDir: string,
  input: InputOption | undefined = buildOptions.input
): Promise<string> {
  const folder = await mkdtemp(join(serverDir, '.installation-'));
  const output = { ...buildOptions.output, dir: join(folder, 'dist') };
  await build({ ...buildOptions, cwd: serverDir, input, output });
  await symlink(join(serverDir, 'migrations'), join(folder, 'migrations'), 'junction');
  return folder;
}
