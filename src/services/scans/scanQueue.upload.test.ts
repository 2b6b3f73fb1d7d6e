import {
  advanceTime,
  ANALYZING,
  getPostedUrls,
  getState,
  holdUploads,
  restoreRealTimers,
  setUpQueueServices,
  startQueue,
  submitScan,
} from '../../../jest/scanQueue';
import {
  acceptUploads,
  buildServerScan,
  createStoredPhoto,
  readForm,
} from '../../../jest/scans';
import type { TestServices } from '../../../jest/services';
import { RETRY_DELAYS_MS } from './retryPolicy';

const HOUR_MS = 3_600_000;

let services: TestServices;

beforeEach(() => {
  services = setUpQueueServices();
});

afterEach(restoreRealTimers);

function throttleNextUpload(code: string, delayMs: number) {
  const retryAt = new Date(Date.now() + delayMs).toISOString();
  services.server.onPost('/scans').replyOnce(429, { code, retryAt });
  acceptUploads(services);
}

describe('upload', () => {
  it('sends the id, the photo and its guide frame as multipart data', async () => {
    acceptUploads(services);
    const queue = await startQueue(services);

    await submitScan(services, queue);

    const request = services.server.history.post[0]!;
    expect(request.headers?.['Content-Type']).toBe('multipart/form-data');
    expect(readForm(request)).toEqual({
      id: queue.getScans()[0]?.id,
      front: expect.anything(),
      frontGuideFrame: '0.25,0.375,0.5,0.125',
    });
  });

  it('reports progress', async () => {
    holdUploads(services);
    const queue = await startQueue(services);
    await submitScan(services, queue);

    services.server.history.post[0]?.onUploadProgress?.({
      progress: 0.4,
      loaded: 4,
      bytes: 4,
      lengthComputable: true,
    });

    expect(getState(queue)).toEqual({ status: 'uploading', progress: 0.4 });
  });

  it('sends one scan at a time', async () => {
    holdUploads(services);
    const queue = await startQueue(services);

    await submitScan(services, queue);
    await submitScan(services, queue);

    expect(queue.getScans().map(scan => scan.state.status)).toEqual([
      'uploading',
      'queued',
    ]);
  });

  it('sends nothing while offline', async () => {
    services.network.setOnline(false);
    const queue = await startQueue(services);

    await submitScan(services, queue);
    await advanceTime(HOUR_MS);

    expect(getPostedUrls(services)).toEqual([]);
  });

  it('uploads when the connection returns', async () => {
    acceptUploads(services);
    services.network.setOnline(false);
    const queue = await startQueue(services);
    await submitScan(services, queue);

    services.network.setOnline(true);
    await advanceTime();

    expect(getState(queue)).toEqual(ANALYZING);
  });

  it('uses no retry when the connection drops during an upload', async () => {
    holdUploads(services);
    const queue = await startQueue(services);
    await submitScan(services, queue);

    services.network.setOnline(false);
    await advanceTime();

    expect(getState(queue)).toMatchObject({
      status: 'queued',
      failureCount: 0,
    });
  });

  it('fails after three retries with backoff', async () => {
    services.server.onPost('/scans').networkError();
    const queue = await startQueue(services);
    await submitScan(services, queue);

    const requestCounts = [];
    for (const delayMs of [...RETRY_DELAYS_MS, HOUR_MS]) {
      await advanceTime(delayMs);
      requestCounts.push(getPostedUrls(services).length);
    }

    expect(requestCounts).toEqual([2, 3, 4, 4]);
    expect(getState(queue)).toEqual({
      status: 'failed',
      errorCode: 'upload_failed',
    });
  });

  it('replays an upload under the same id', async () => {
    services.server.onPost('/scans').timeout();
    await submitScan(services, await startQueue(services));

    await advanceTime(RETRY_DELAYS_MS[0]);

    const [first, second] = services.server.history.post.map(readForm);
    expect(second?.id).toBe(first?.id);
  });

  it('does not retry a photo that the server rejects', async () => {
    services.server.onPost('/scans').reply(422, { code: 'invalid_image' });
    const queue = await startQueue(services);

    await submitScan(services, queue);

    expect(getState(queue)).toEqual({
      status: 'failed',
      errorCode: 'photo_rejected',
    });
  });
});

describe('throttling', () => {
  it('uploads at the reset after quota_exceeded', async () => {
    throttleNextUpload('quota_exceeded', HOUR_MS);
    const queue = await startQueue(services);
    await submitScan(services, queue);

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
    const queue = await startQueue(services);
    await submitScan(services, queue);

    queue.resumeAfterQuota();
    await advanceTime();

    expect(getState(queue)).toEqual(ANALYZING);
  });

  it('delays after rate_limited without using a retry', async () => {
    throttleNextUpload('rate_limited', 30_000);
    const queue = await startQueue(services);

    await submitScan(services, queue);

    expect(getState(queue)).toEqual({
      status: 'queued',
      failureCount: 0,
      notBeforeMs: Date.now() + 30_000,
    });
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
    const queue = await startQueue(services);

    await queue.enqueue({
      front: null,
      back: await createStoredPhoto(services, 'back.jpg'),
      noteId: 'note-1',
    });
    await advanceTime();

    expect(getPostedUrls(services)).toEqual(['/notes/note-1/back']);
    expect(queue.getScans()).toEqual([]);
  });
});
