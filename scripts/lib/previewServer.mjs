import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

export function buildPreview() {
  execSync('npm run --silent build:preview', { stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Serves the exported preview on a free loopback port. */
export async function startPreviewServer() {
  const server = createServer(sirv('dev/dist', { dev: true, dotfiles: true }));
  server.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { origin: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
