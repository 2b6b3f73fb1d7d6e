import type { Services } from '../services';
import { createHttpClient } from '../services/httpClient';
import { createServerBilling } from '../services/serverBilling';
import { buildSettings } from './buildSettings';
import { createCaptureAdapters } from './capture';
import { clipboard } from './clipboard';
import { startCrashReports } from './crashReports';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { network } from './network';
import { shareSheet } from './shareSheet';
import { storage } from './storage';
import { openBrowser } from './browser';

export function createDeviceServices(apiUrl: string): Services {
  const http = createHttpClient(apiUrl);
  return {
    crashReports: startCrashReports(buildSettings.bugsnagApiKey),
    http,
    billing: createServerBilling(http, openBrowser),
    keychain,
    storage,
    files,
    network,
    clipboard,
    haptics,
    shareSheet,
    DatePicker,
    ...createCaptureAdapters(apiUrl),
  };
}
