import {
  acceptUploads,
  buildServerScan,
  createStoredPhoto,
  readForm,
  storeScan,
} from '../../../jest/scans';
import { createTestServices, type TestServices } from '../../../jest/services';
import { RETRY_DELAYS_MS } from './retryPolicy';
import { PHOTO_DIRECTORY } from './scanPhoto';
import { POLL_INTERVAL_MS, createScanQueue, type ScanQueue } from './scanQueue';

const HOUR_MS = 3_600_000;
const DONE_SCAN = buildServerScan({ status: 'done', noteId: 'note-1' });
const ANALYZING = { status: 'analyzing' } as const;
const NOT_BANKNOTE = { status: 'failed', errorCode: 'not_banknote' } as const;

let services: TestServices;
const listener = {
  onServerDataChanged: jest.fn(),
  onScanFinished: jest.fn(),
  onQuotaExceeded: jest.fn(),
};

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function startQueue() {
  const queue = createScanQueue(services);
  const stop = queue.start('token', listener);
  await advanceTime();
  return { ...queue, stop };
}

async function submitScan(queue: ScanQueue) {
  await queue.enqueue({
    front: await createStoredPhoto(services, 'front.jpg'),
    back: null,
    noteId: null,
  });
  await advanceTime();
}

function getState(queue: ScanQueue) {
  return queue.getScans()[0]?.state;
}

function getPostedUrls() {
  return services.server.history.post.map(request => request.url);
}

function throttleNextUpload(code: string, delayMs: number) {
  const retryAt = new Date(Date.now() + delayMs).toISOString();
  services.server.onPost('/scans').replyOnce(429, { code, retryAt });
  acceptUploads(services);
}

function holdUploads() {
  services.server
    .onPost('/scans')
    .reply(
      request =>
        new Promise((_, reject) =>
          request.signal?.addEventListener?.('abort', reject),
        ),
    );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  services = createTestServices();
  services.server.onGet('/scans/scan-1').reply(200, buildServerScan());
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('upload', () => {
  it('sends the id, the photo and its guide frame as multipart data', async () => {
    acceptUploads(services);
    const queue = await startQueue();

    await submitScan(queue);

    const request = services.server.history.post[0]!;
    expect(request.headers?.['Content-Type']).toBe('multipart/form-data');
    expect(readForm(request)).toEqual({
      id: queue.getScans()[0]?.id,
      front: expect.anything(),
      frontGuideFrame: '0.25,0.375,0.5,0.125',
    });
  });

  it('reports progress', async () => {
    holdUploads();
    const queue = await startQueue();
    await submitScan(queue);

    services.server.history.post[0]?.onUploadProgress?.({
      progress: 0.4,
      loaded: 4,
      bytes: 4,
      lengthComputable: true,
    });

    expect(getState(queue)).toEqual({ status: 'uploading', progress: 0.4 });
  });

  it('sends one scan at a time', async () => {
    holdUploads();
    const queue = await startQueue();

    await submitScan(queue);
    await submitScan(queue);

    expect(queue.getScans().map(scan => scan.state.status)).toEqual([
      'uploading',
      'queued',
    ]);
  });

  it('sends nothing while offline', async () => {
    services.network.setOnline(false);
    const queue = await startQueue();

    await submitScan(queue);
    await advanceTime(HOUR_MS);

    expect(getPostedUrls()).toEqual([]);
  });

  it('uploads when the connection returns', async () => {
    acceptUploads(services);
    services.network.setOnline(false);
    const queue = await startQueue();
    await submitScan(queue);

    services.network.setOnline(true);
    await advanceTime();

    expect(getState(queue)).toEqual(ANALYZING);
  });

  it('uses no retry when the connection drops during an upload', async () => {
    holdUploads();
    const queue = await startQueue();
    await submitScan(queue);

    services.network.setOnline(false);
    await advanceTime();

    expect(getState(queue)).toMatchObject({
      status: 'queued',
      failureCount: 0,
    });
  });

  it('fails after three retries with backoff', async () => {
    services.server.onPost('/scans').networkError();
    const queue = await startQueue();
    await submitScan(queue);

    const requestCounts = [];
    for (const delayMs of [...RETRY_DELAYS_MS, HOUR_MS]) {
      await advanceTime(delayMs);
      requestCounts.push(getPostedUrls().length);
    }

    expect(requestCounts).toEqual([2, 3, 4, 4]);
    expect(getState(queue)).toEqual({
      status: 'failed',
      errorCode: 'upload_failed',
    });
  });

  it('replays an upload under the same id', async () => {
    services.server.onPost('/scans').timeout();
    await submitScan(await startQueue());

    await advanceTime(RETRY_DELAYS_MS[0]);

    const [first, second] = services.server.history.post.map(readForm);
    expect(second?.id).toBe(first?.id);
  });

  it('does not retry a photo that the server rejects', async () => {
    services.server.onPost('/scans').reply(422, { code: 'invalid_image' });
    const queue = await startQueue();

    await submitScan(queue);

    expect(getState(queue)).toEqual({
      status: 'failed',
      errorCode: 'photo_rejected',
    });
  });
});

describe('throttling', () => {
  it('uploads at the reset after quota_exceeded', async () => {
    throttleNextUpload('quota_exceeded', HOUR_MS);
    const queue = await startQueue();
    await submitScan(queue);

    await advanceTime(HOUR_MS - 1);
    const statusBeforeReset = getState(queue)?.status;
    await advanceTime(1);

    expect([statusBeforeReset, getState(queue)?.status]).toEqual([
      'awaitingQuota',
      'analyzing',
    ]);
  });

  it('uploads before the reset when the allowance grows', async () => {
    throttleNextUpload('quota_exceeded', HOUR_MS);
    const queue = await startQueue();
    await submitScan(queue);

    queue.resumeAfterQuota();
    await advanceTime();

    expect(getState(queue)).toEqual(ANALYZING);
  });

  it('delays after rate_limited without using a retry', async () => {
    throttleNextUpload('rate_limited', 30_000);
    const queue = await startQueue();

    await submitScan(queue);

    expect(getState(queue)).toEqual({
      status: 'queued',
      failureCount: 0,
      notBeforeMs: Date.now() + 30_000,
    });
  });
});

describe('storage', () => {
  it('uploads a scan whose upload a restart interrupted', async () => {
    holdUploads();
    const firstRun = await startQueue();
    await submitScan(firstRun);
    firstRun.stop();
    acceptUploads(services);

    const secondRun = await startQueue();

    expect(getState(secondRun)).toEqual(ANALYZING);
  });

  it('rejects a scan that cannot be stored, and sends nothing', async () => {
    const queue = await startQueue();
    jest
      .spyOn(services.storage, 'set')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(submitScan(queue)).rejects.toThrow('SQLITE_FULL');

    expect(queue.getScans()).toEqual([]);
  });

  it('removes the photos of abandoned drafts at start', async () => {
    await storeScan(services, ANALYZING);
    await createStoredPhoto(services, 'abandoned.jpg');

    await startQueue();

    expect(await services.files.list(PHOTO_DIRECTORY)).toMatchObject([
      { path: `${PHOTO_DIRECTORY}/front.jpg` },
    ]);
  });

  it('removes the photos of a done scan', async () => {
    await storeScan(services, ANALYZING);
    await startQueue();

    services.scanEvents.emitScanFinished(DONE_SCAN);
    await advanceTime();

    expect(await services.files.list(PHOTO_DIRECTORY)).toEqual([]);
  });

  it('writes nothing after it is stopped', async () => {
    holdUploads();
    const queue = await startQueue();
    await submitScan(queue);
    const write = jest.spyOn(services.storage, 'set');

    queue.stop();
    await advanceTime();

    expect(write).not.toHaveBeenCalled();
  });
});

describe('completion', () => {
  it('finishes on the socket event, without waiting for the poll', async () => {
    await storeScan(services, ANALYZING);
    const queue = await startQueue();

    services.scanEvents.emitScanFinished(DONE_SCAN);

    expect(getState(queue)).toEqual({ status: 'done', noteId: 'note-1' });
  });

  it('keeps a result that arrives before the response to the upload', async () => {
    services.server.onPost('/scans').reply(request => {
      const id = String(readForm(request).id);
      services.scanEvents.emitScanFinished({ ...DONE_SCAN, id });
      return [202, buildServerScan({ id })];
    });
    const queue = await startQueue();

    await submitScan(queue);

    expect(getState(queue)?.status).toBe('done');
  });

  it('reports a result once, however often it is delivered', async () => {
    await storeScan(services, ANALYZING);
    await startQueue();

    services.scanEvents.emitScanFinished(DONE_SCAN);
    services.scanEvents.emitScanFinished(DONE_SCAN);

    expect(listener.onScanFinished).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['the next poll', () => advanceTime(POLL_INTERVAL_MS)],
    ['a reconnection of the socket', () => services.scanEvents.emitConnected()],
    [
      'a return to the foreground',
      (queue: ScanQueue) => queue.setInForeground(true),
    ],
  ])('finds a missed result on %s', async (_, trigger) => {
    await storeScan(services, ANALYZING);
    const queue = await startQueue();
    services.server.onGet('/scans/scan-1').reply(200, DONE_SCAN);

    await trigger(queue);
    await advanceTime();

    expect(getState(queue)?.status).toBe('done');
  });

  it('does not poll in the background', async () => {
    await storeScan(services, ANALYZING);
    const queue = await startQueue();
    services.server.resetHistory();

    queue.setInForeground(false);
    await advanceTime(POLL_INTERVAL_MS);

    expect(services.server.history.get).toEqual([]);
  });

  it('offers a new upload of a scan that the server no longer has', async () => {
    await storeScan(services, ANALYZING);
    services.server.onGet('/scans/scan-1').reply(404, { code: 'not_found' });

    const queue = await startQueue();

    expect(getState(queue)).toEqual({
      status: 'failed',
      errorCode: 'upload_failed',
    });
  });
});

describe('failed analysis', () => {
  beforeEach(() => storeScan(services, NOT_BANKNOTE));

  it('is retried without another upload', async () => {
    services.server.onPost('/scans/scan-1/retry').reply(202, buildServerScan());
    const queue = await startQueue();

    queue.retry('scan-1');
    await advanceTime();

    expect(getPostedUrls()).toEqual(['/scans/scan-1/retry']);
  });

  it('is uploaded again if the server has expired it', async () => {
    services.server
      .onPost('/scans/scan-1/retry')
      .reply(404, { code: 'not_found' });
    acceptUploads(services);
    const queue = await startQueue();

    queue.retry('scan-1');
    await advanceTime();

    expect(getState(queue)).toEqual(ANALYZING);
  });

  it('is deleted on the server when discarded', async () => {
    const queue = await startQueue();

    queue.discard('scan-1');
    await advanceTime();

    expect(services.server.history.delete).toMatchObject([
      { url: '/scans/scan-1' },
    ]);
  });

  it('is removed once the user has filed it by hand', async () => {
    services.server.onGet('/scans/scan-1').reply(200, DONE_SCAN);

    const queue = await startQueue();

    expect(queue.getScans()).toEqual([]);
  });
});

describe('added back', () => {
  it.each([
    [
      'accepted',
      202,
      buildServerScan({ noteId: 'note-1', isReanalysis: true }),
    ],
    ['already there', 409, { code: 'conflict' }],
    ['for a deleted note', 404, { code: 'not_found' }],
  ])('leaves the queue when it is %s', async (_, status, body) => {
    services.server.onPost('/notes/note-1/back').reply(status, body);
    const queue = await startQueue();

    await queue.enqueue({
      front: null,
      back: await createStoredPhoto(services, 'back.jpg'),
      noteId: 'note-1',
    });
    await advanceTime();

    expect(getPostedUrls()).toEqual(['/notes/note-1/back']);
    expect(queue.getScans()).toEqual([]);
  });
});
