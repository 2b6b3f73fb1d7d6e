import type { Services } from '../../src/services';
import { createHttpClient } from '../../src/services/httpClient';
import { createServerBilling } from '../../src/services/serverBilling';
import { createCaptureStandIns } from '../capture';
import { FAKE_API_MODES, installFakeApi } from '../FakeApi';
import { createFakeBilling, FAKE_BILLING_RESULTS } from '../FakeBilling';
import { DatePicker } from '../standIns/DatePicker';
import {
  clipboard,
  crashReports,
  createLocalStorage,
  haptics,
  network,
  openBrowser,
  shareSheet,
} from '../standIns/device';
import { files } from '../standIns/files';

function getQueryOption<Value extends string>(
  name: string,
  allowedValues: readonly Value[],
): Value | null {
  const value = new URLSearchParams(window.location.search).get(name);
  const option = allowedValues.find(allowedValue => allowedValue === value);
  if (value !== null && option === undefined) {
    throw new Error(
      `Query parameter ${name} must be one of ${allowedValues.join(
        ', ',
      )}; got ${value}.`,
    );
  }
  return option ?? null;
}

/** `?api=` selects the in-memory server and `?billing=` the result of a purchase. */
export function createPreviewServices(): Services {
  const fakeApiMode = getQueryOption('api', FAKE_API_MODES);
  const billingResult =
    getQueryOption('billing', FAKE_BILLING_RESULTS) ??
    (fakeApiMode && 'success');
  // Keeps the in-memory server's session apart from the real one.
  const keyPrefix = fakeApiMode ? 'fake/' : '';
  // Vite proxies /api to the API.
  const http = createHttpClient('/api');
  return {
    http,
    billing: createFakeBilling(
      createServerBilling(http, openBrowser),
      http,
      () => billingResult,
    ),
    keychain: createLocalStorage(`${keyPrefix}keychain/`),
    storage: createLocalStorage(`${keyPrefix}storage/`),
    files,
    network,
    clipboard,
    haptics,
    shareSheet,
    DatePicker,
    crashReports,
    ...createCaptureStandIns(),
    ...(fakeApiMode && installFakeApi(http, files, fakeApiMode)),
  };
}
