import { mkdir, mkdtemp, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type InputOption, type RolldownOutput } from 'rolldown';
import buildOptions from '../../rolldown.config';

const buildsByInput = new Map<string, Promise<RolldownOutput>>();

/**
 * Builds as `npm run build` does, but into a new folder, so that tests cannot disturb one another.
 * The folder is inside the server's own, for its libraries to be found.
 */
export async function buildFolder(
  serverDir: string,
  input: InputOption | undefined = buildOptions.input
): Promise<string> {
  const folder = await mkdtemp(join(serverDir, '.installation-'));
  const dir = join(folder, 'dist');
  const { output } = await buildOnce(serverDir, input, dir);
  await mkdir(dir);
  for (const file of output) {
    await writeFile(join(dir, file.fileName), file.type === 'chunk' ? file.code : file.source);
  }
  await symlink(join(serverDir, 'migrations'), join(folder, 'migrations'), 'junction');
  return folder;
}

/** Every folder is equally deep, so the first one's source maps fit them all. */
function buildOnce(
  cwd: string,
  input: InputOption | undefined,
  dir: string
): Promise<RolldownOutput> {
  const key = JSON.stringify(input);
  const output = { ...buildOptions.output, dir };
  const built =
    buildsByInput.get(key) ?? build({ ...buildOptions, cwd, input, output, write: false });
  buildsByInput.set(key, built);
  return built;
}
