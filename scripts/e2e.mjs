// Runs Playwright against a temporary stack with free ports and its own database.
// With PREVIEW_URL set, it runs against that stack instead.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { settings } from './settings.mjs';

const REDIS_DATABASE = process.env.E2E_REDIS_DATABASE ?? '15';

async function findFreePorts(count) {
  const servers = Array.from({ length: count }, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

/** Replaces the path of a PostgreSQL or Redis URL, which names the database. */
function replaceDatabase(url, database) {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${database}`);
}

function runPlaywright(env) {
  const args = ['playwright', 'test', ...process.argv.slice(2)];
  return (
    spawnSync('npx', args, {
      stdio: 'inherit',
      env: { ...process.env, ...env },
    }).status ?? 1
  );
}

async function runWithTemporaryStack() {
  const [apiPort, previewPort] = await findFreePorts(2);
  const database = `rosette_e2e_${process.pid}`;
  const stateDirectory = mkdtempSync(join(tmpdir(), 'rosette-e2e-'));
  // Ctrl-C reaches Playwright directly; this process continues so that it can clean up.
  process.on('SIGINT', () => {});
  const status = runPlaywright({
    API_PORT: apiPort,
    PREVIEW_PORT: previewPort,
    DATABASE_URL: replaceDatabase(settings.databaseUrl, database),
    REDIS_URL: replaceDatabase(settings.redisUrl, REDIS_DATABASE),
    STATE_DIRECTORY: stateDirectory,
  });
  const maintenanceUrl = replaceDatabase(settings.databaseUrl, 'postgres');
  spawnSync(
    'dropdb',
    ['--force', '--if-exists', `--maintenance-db=${maintenanceUrl}`, database],
    { stdio: 'inherit' },
  );
  rmSync(stateDirectory, { recursive: true, force: true });
  return status;
}

process.exitCode = process.env.PREVIEW_URL
  ? runPlaywright({})
  : await runWithTemporaryStack();
