import { defineConfig } from 'rolldown';

export default defineConfig({
  input: { main: 'src/main.ts' },
  platform: 'node',
  // Our own workspaces are TypeScript source, so they go into the bundle. Libraries stay outside.
  external: (id) => /^[@a-z]/.test(id) && !id.startsWith('@mendalong/'),
  output: { dir: 'dist', cleanDir: true, sourcemap: true },
});
