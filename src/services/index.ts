import type { AxiosInstance } from 'axios';

import type { Billing } from './billing';
import type { CaptureServices } from './capture';
import type {
  Clipboard,
  CrashReports,
  DatePicker,
  Haptics,
  Keychain,
  KeyValueStorage,
  Network,
  ShareSheet,
} from './device';
import type { Files } from './files';

/** Everything outside the app's own code. The entry point passes it to App. */
export interface Services extends CaptureServices {
  http: AxiosInstance;
  billing: Billing;
  keychain: Keychain;
  storage: KeyValueStorage;
  files: Files;
  network: Network;
  clipboard: Clipboard;
  haptics: Haptics;
  shareSheet: ShareSheet;
  DatePicker: DatePicker;
  crashReports: CrashReports;
}
