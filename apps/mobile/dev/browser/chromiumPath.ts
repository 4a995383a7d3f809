import { execSync } from 'node:child_process';

export function chromiumPath(): string {
  const search = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return String(process.env.CHROMIUM_PATH ?? execSync(search)).trim();
}
