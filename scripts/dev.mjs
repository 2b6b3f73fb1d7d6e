// Migrates the development database, then runs the API, the worker, the preview and Metro.
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { settings } from './settings.mjs';

const SERVER_COMMAND = 'poetry -C server run python -m dev';
const VITE_CONFIG = '--config dev/preview/vite.config.mjs';

const { values: options } = parseArgs({
  options: {
    'no-metro': { type: 'boolean' },
    // Serves a production build of the preview, which loads faster but does not hot reload.
    built: { type: 'boolean' },
  },
});

const serverEnv = {
  DATABASE_URL: settings.databaseUrl,
  REDIS_URL: settings.redisUrl,
  STORAGE_URL: `${settings.stateDirectory}/images`,
  PYTHONUNBUFFERED: '1',
};

function runOrExit(command, env) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

runOrExit(`${SERVER_COMMAND} prepare`, serverEnv);
if (options.built) {
  runOrExit(`npx vite build ${VITE_CONFIG} --logLevel error`);
}

const commands = [
  {
    name: 'api',
    command: `${SERVER_COMMAND} api --host ${settings.apiHost} --port ${settings.apiPort}`,
    env: serverEnv,
  },
  { name: 'worker', command: `${SERVER_COMMAND} worker`, env: serverEnv },
  {
    name: 'preview',
    command: `npx vite ${options.built ? 'preview' : 'dev'} ${VITE_CONFIG}`,
  },
  !options['no-metro'] && {
    name: 'metro',
    command: 'npx react-native start --no-interactive',
  },
].filter(Boolean);

const { result } = concurrently(commands, {
  prefixColors: 'auto',
  killOthersOn: ['failure', 'success'],
});
result.catch(() => {
  process.exitCode = 1;
});
