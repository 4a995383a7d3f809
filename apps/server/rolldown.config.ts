import { defineConfig } from 'rolldown';

export default defineConfig({
  input: {
    main: 'src/main.ts',
    createProvider: 'src/createProvider.ts',
    requestDeletion: 'src/requestDeletion.ts',
    sendTrialSms: 'src/sendTrialSms.ts',
  },
  platform: 'node',
  // Libraries stay outside. Our own workspaces, and rolldown's helpers for decorators, go in.
  external: (id) => /^[@a-z]/.test(id) && !/^@(mendalong|oxc-project)\//.test(id),
  output: { dir: 'dist', cleanDir: true, sourcemap: true },
});
