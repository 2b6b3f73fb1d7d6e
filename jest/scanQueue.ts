import {
  createScanQueue,
  type ScanQueue,
} from '../src/services/scans/scanQueue';
import { buildServerScan, createStoredPhoto } from './scans';
import { createTestServices, type TestServices } from './services';

export const DONE_SCAN = buildServerScan({ status: 'done', noteId: 'note-1' });
export const ANALYZING = { status: 'analyzing' } as const;

/** Installs fake timers, and returns services whose server is analyzing "scan-1". */
export function setUpQueueServices(): TestServices {
  jest.useFakeTimers();
  const services = createTestServices();
  services.server.onGet('/scans/scan-1').reply(200, buildServerScan());
  return services;
}

export function restoreRealTimers() {
  jest.clearAllTimers();
  jest.useRealTimers();
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function startQueue(services: TestServices) {
  const listener = {
    onServerDataChanged: jest.fn(),
    onScanFinished: jest.fn(),
    onQuotaExceeded: jest.fn(),
  };
  const queue = createScanQueue(services);
  const stop = queue.start('token', listener);
  await advanceTime();
  return { ...queue, stop, listener };
}

export async function submitScan(services: TestServices, queue: ScanQueue) {
  await queue.enqueue({
    front: await createStoredPhoto(services, 'front.jpg'),
    back: null,
    noteId: null,
  });
  await advanceTime();
}

export function getState(queue: ScanQueue) {
  return queue.getScans()[0]?.state;
}

export function getPostedUrls(services: TestServices) {
  return services.server.history.post.map(request => request.url);
}

/** Leaves each upload pending until it is aborted. */
export function holdUploads(services: TestServices) {
  services.server
    .onPost('/scans')
    .reply(
      request =>
        new Promise((_, reject) =>
          request.signal?.addEventListener?.('abort', reject),
        ),
    );
}
