import Bugsnag from '@bugsnag/react-native';

import type { CrashReports } from '../services/device';

const disabledCrashReports: CrashReports = { setUserId() {}, reportError() {} };

/** Starts Bugsnag. Without `apiKey` the native client is not started, so reporting is disabled. */
export function startCrashReports(apiKey: string | null): CrashReports {
  if (apiKey === null) {
    return disabledCrashReports;
  }
  Bugsnag.start({
    // Breadcrumbs record request URLs, which hold search text and serial numbers.
    onBreadcrumb: breadcrumb => breadcrumb.type !== 'request',
  });
  return {
    setUserId: userId => Bugsnag.setUser(userId ?? undefined),
    reportError: error =>
      Bugsnag.notify(error instanceof Error ? error : new Error(String(error))),
  };
}
