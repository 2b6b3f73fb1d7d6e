// The entry point of debug builds on a phone or an emulator.
import 'react-native-get-random-values';
import '../global.css';

import { DevSettings, NativeModules } from 'react-native';

import { createDeviceServices } from '../src/adapters';
import { buildSettings } from '../src/adapters/buildSettings';
import { registerApp } from '../src/registerApp';
import { createFakeBilling, FAKE_BILLING_RESULTS } from './FakeBilling';

/** The default API_PORT of `npm run dev`. For another port, set API_URL in .env. */
const API_PORT = 5001;

function getDevelopmentApiUrl() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:${API_PORT}`;
}

let billingResult = null;
for (const result of [...FAKE_BILLING_RESULTS, null]) {
  DevSettings.addMenuItem(`Billing: ${result ?? 'real'}`, () => {
    billingResult = result;
  });
}

const services = createDeviceServices(
  buildSettings.apiUrl || getDevelopmentApiUrl(),
);

registerApp({
  ...services,
  billing: createFakeBilling(
    services.billing,
    services.http,
    () => billingResult,
  ),
});
