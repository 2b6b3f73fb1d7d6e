import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../../dev/fixtures/account';
import { pressButton, renderElement } from '../../../../jest/render';
import { buildServerScan, storeScan } from '../../../../jest/scans';
import {
  createTestServices,
  type TestServices,
} from '../../../../jest/services';
import { networkChanged } from '../../../store/connectionSlice';
import {
  QUEUED,
  type FailureCode,
  type ScanState,
} from '../../../services/scans/pendingScan';
import { PendingScans } from './PendingScans';

let services: TestServices;

async function renderScan(state: ScanState) {
  await storeScan(services, state);
  return renderElement(<PendingScans />, services);
}

function renderFailedScan(errorCode: FailureCode) {
  return renderScan({ status: 'failed', errorCode });
}

beforeEach(() => {
  services = createTestServices();
  services.server.onGet('/account').reply(200, createAccount());
  services.server.onGet('/scans/scan-1').reply(200, buildServerScan());
});

it('shows "Waiting for connection" while offline', async () => {
  services.network.setOnline(false);
  const { store } = await renderScan(QUEUED);

  act(() => store.dispatch(networkChanged(false)));

  expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
});

it('offers to scan another note during the analysis', async () => {
  const { onNavigate } = await renderScan({ status: 'analyzing' });

  await pressButton('Scan another');

  expect(onNavigate).toHaveBeenCalledWith('Scan', undefined);
});

it.each([
  ['not_banknote', /Retake the photo/],
  ['unreadable_photo', /Add light/],
  ['unidentified', /both sides/],
  ['analysis_error', /on our side/],
  ['upload_failed', /safe on this phone/],
  ['photo_rejected', /damaged/],
] as const)('gives advice for %s', async (errorCode, advice) => {
  await renderFailedScan(errorCode);

  expect(await screen.findByText(advice)).toBeOnTheScreen();
});

it.each([
  ['unreadable_photo', 'Find it in the catalog', 'CatalogSearch'],
  ['unreadable_photo', 'Enter it myself', 'ManualEntry'],
  ['unidentified', 'Find it in the catalog', 'CatalogSearch'],
  ['unidentified', 'Enter it myself', 'ManualEntry'],
] as const)('after %s, "%s" opens %s', async (errorCode, label, routeName) => {
  const { onNavigate } = await renderFailedScan(errorCode);

  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith(routeName, { scanId: 'scan-1' });
});

it('analyzes a failed scan again on Retry', async () => {
  services.server.onPost('/scans/scan-1/retry').reply(202, buildServerScan());
  await renderFailedScan('analysis_error');

  await pressButton('Retry');

  expect(await screen.findByText('Analyzing')).toBeOnTheScreen();
});

it('removes a scan once Discard is confirmed', async () => {
  await renderFailedScan('upload_failed');

  await pressButton('Discard scan');
  await pressButton('Discard photos');

  await waitFor(() => expect(screen.queryByText('Upload failed')).toBeNull());
});

it('links to a report that has not been opened', async () => {
  const { onNavigate } = await renderScan({ status: 'done', noteId: 'note-1' });

  await pressButton('View report');

  expect(onNavigate).toHaveBeenCalledWith('Report', { noteId: 'note-1' });
});
