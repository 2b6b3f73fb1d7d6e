import {
  advanceTime,
  ANALYZING,
  DONE_SCAN,
  getState,
  holdUploads,
  restoreRealTimers,
  setUpQueueServices,
  startQueue,
  submitScan,
} from '../../../jest/scanQueue';
import {
  acceptUploads,
  createStoredPhoto,
  storeScan,
} from '../../../jest/scans';
import type { TestServices } from '../../../jest/services';
import { PHOTO_DIRECTORY } from './scanPhoto';

let services: TestServices;

beforeEach(() => {
  services = setUpQueueServices();
});

afterEach(restoreRealTimers);

describe('storage', () => {
  it('uploads a scan whose upload a restart interrupted', async () => {
    holdUploads(services);
    const firstRun = await startQueue(services);
    await submitScan(services, firstRun);
    firstRun.stop();
    acceptUploads(services);

    const secondRun = await startQueue(services);

    expect(getState(secondRun)).toEqual(ANALYZING);
  });

  it('rejects a scan that cannot be stored, and sends nothing', async () => {
    const queue = await startQueue(services);
    jest
      .spyOn(services.storage, 'set')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(submitScan(services, queue)).rejects.toThrow('SQLITE_FULL');

    expect(queue.getScans()).toEqual([]);
  });

  it('removes the photos of abandoned drafts at start', async () => {
    await storeScan(services, ANALYZING);
    await createStoredPhoto(services, 'abandoned.jpg');

    await startQueue(services);

    expect(await services.files.list(PHOTO_DIRECTORY)).toMatchObject([
      { path: `${PHOTO_DIRECTORY}/front.jpg` },
    ]);
  });

  it('removes the photos of a done scan', async () => {
    await storeScan(services, ANALYZING);
    await startQueue(services);

    services.scanEvents.emitScanFinished(DONE_SCAN);
    await advanceTime();

    expect(await services.files.list(PHOTO_DIRECTORY)).toEqual([]);
  });

  it('writes nothing after it is stopped', async () => {
    holdUploads(services);
    const queue = await startQueue(services);
    await submitScan(services, queue);
    const write = jest.spyOn(services.storage, 'set');

    queue.stop();
    await advanceTime();

    expect(write).not.toHaveBeenCalled();
  });
});
