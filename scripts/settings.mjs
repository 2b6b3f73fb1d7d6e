import { resolve } from 'node:path';

const { env } = process;

/** The development stack's settings. Each has an environment variable. */
export const settings = {
  apiHost: env.API_HOST ?? '127.0.0.1',
  // macOS uses Flask's default port, 5000, for AirPlay.
  apiPort: Number(env.API_PORT ?? 5001),
  previewPort: Number(env.PREVIEW_PORT ?? 5173),
  databaseUrl: env.DATABASE_URL ?? 'postgresql:///rosette_dev',
  redisUrl: env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
  /** Holds uploaded images and Vite's cache and output. */
  stateDirectory: resolve(env.STATE_DIRECTORY ?? 'build/dev'),
};
