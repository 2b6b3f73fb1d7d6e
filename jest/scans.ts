import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createPendingScanStore } from '../src/services/scans/pendingScanStore';
import type { PendingScan, ScanState } from '../src/services/scans/pendingScan';
import { getPhotoPath, type ScanPhoto } from '../src/services/scans/scanPhoto';
import type { Schemas } from '../src/types';
import type { TestServices } from './services';

export function buildServerScan(
  overrides: Partial<Schemas['Scan']> = {},
): Schemas['Scan'] {
  return {
    id: 'scan-1',
    status: 'queued',
    errorCode: null,
    noteId: null,
    isReanalysis: false,
    thumbnail: null,
    createdAt: '2027-01-10T08:00:00Z',
    completedAt: null,
    ...overrides,
  };
}

export async function createStoredPhoto(
  services: TestServices,
  fileName: string,
): Promise<ScanPhoto> {
  await services.files.move('file:///photo.jpg', getPhotoPath({ fileName }));
  return {
    fileName,
    width: 1800,
    height: 2400,
    guideFrame: { x: 0.25, y: 0.375, w: 0.5, h: 0.125 },
  };
}

/** Stores a scan as an earlier run of the app would have. */
export async function storeScan(
  services: TestServices,
  state: ScanState,
  overrides: Partial<PendingScan> = {},
) {
  const store = createPendingScanStore(services);
  await store.open();
  await store.add({
    id: 'scan-1',
    createdAt: new Date().toISOString(),
    front: {
      fileName: 'front.jpg',
      width: 1800,
      height: 2400,
      guideFrame: null,
    },
    back: null,
    noteId: null,
    isRetry: false,
    state,
    ...overrides,
  });
  await services.files.move(
    'file:///photo.jpg',
    getPhotoPath({ fileName: 'front.jpg' }),
  );
}

/** Returns a multipart request's fields; a file part appears as "[object Object]". */
export function readForm(request: { data?: unknown }): Record<string, unknown> {
  return Object.fromEntries(request.data as Iterable<[string, unknown]>);
}

/** Accepts every upload, as the server does. */
export function acceptUploads({ server }: TestServices) {
  server
    .onPost('/scans')
    .reply(request => [
      202,
      buildServerScan({ id: String(readForm(request).id) }),
    ]);
}

/** Sets the mocked AppState and notifies its subscribers. */
export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
}
