import {
  advanceTime,
  ANALYZING,
  DONE_SCAN,
  getPostedUrls,
  getState,
  restoreRealTimers,
  setUpQueueServices,
  startQueue,
  submitScan,
} from '../../../jest/scanQueue';
import {
  acceptUploads,
  buildServerScan,
  readForm,
  storeScan,
} from '../../../jest/scans';
import type { TestServices } from '../../../jest/services';
import { POLL_INTERVAL_MS, type ScanQueue } from './scanQueue';

const NOT_BANKNOTE = { status: 'failed', errorCode: 'not_banknote' } as const;

let services: TestServices;

beforeEach(() => {
  services = setUpQueueServices();
});

afterEach(restoreRealTimers);

describe('completion', () => {
  it('finishes on the socket event, without waiting for the poll', async () => {
    await storeScan(services, ANALYZING);
    const queue = await startQueue(services);

    services.scanEvents.emitScanFinished(DONE_SCAN);

    expect(getState(queue)).toEqual({ status: 'done', noteId: 'note-1' });
  });

  it('keeps a result that arrives before the response to the upload', async () => {
    services.server.onPost('/scans').reply(request => {
      const id = String(readForm(request).id);
      services.scanEvents.emitScanFinished({ ...DONE_SCAN, id });
      return [202, buildServerScan({ id })];
    });
    const queue = await startQueue(services);

    await submitScan(services, queue);

    expect(getState(queue)?.status).toBe('done');
  });

  it('reports a result once, however often it is delivered', async () => {
    await storeScan(services, ANALYZING);
    const { listener } = await startQueue(services);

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
    const queue = await startQueue(services);
    services.server.onGet('/scans/scan-1').reply(200, DONE_SCAN);

    await trigger(queue);
    await advanceTime();

    expect(getState(queue)?.status).toBe('done');
  });

  it('does not poll in the background', async () => {
    await storeScan(services, ANALYZING);
    const queue = await startQueue(services);
    services.server.resetHistory();

    queue.setInForeground(false);
    await advanceTime(POLL_INTERVAL_MS);

    expect(services.server.history.get).toEqual([]);
  });

  it('offers a new upload of a scan that the server no longer has', async () => {
    await storeScan(services, ANALYZING);
    services.server.onGet('/scans/scan-1').reply(404, { code: 'not_found' });

    const queue = await startQueue(services);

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
    const queue = await startQueue(services);

    queue.retry('scan-1');
    await advanceTime();

    expect(getPostedUrls(services)).toEqual(['/scans/scan-1/retry']);
  });

  it('is uploaded again if the server has expired it', async () => {
    services.server
      .onPost('/scans/scan-1/retry')
      .reply(404, { code: 'not_found' });
    acceptUploads(services);
    const queue = await startQueue(services);

    queue.retry('scan-1');
    await advanceTime();

    expect(getState(queue)).toEqual(ANALYZING);
  });

  it('is deleted on the server when discarded', async () => {
    const queue = await startQueue(services);

    queue.discard('scan-1');
    await advanceTime();

    expect(services.server.history.delete).toMatchObject([
      { url: '/scans/scan-1' },
    ]);
  });

  it('is removed once the user has filed it by hand', async () => {
    services.server.onGet('/scans/scan-1').reply(200, DONE_SCAN);

    const queue = await startQueue(services);

    expect(queue.getScans()).toEqual([]);
  });
});
