import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../dev/fixtures/account';
import type { ScanParams } from '../src/navigation/scanRoutes';
import { ScanScreen } from '../src/screens/scan/ScanScreen';
import { renderScreen } from './render';
import { acceptUploads, readForm, setAppState } from './scans';
import { createTestServices, type TestServices } from './services';

const PREVIEW_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const AREA_LAYOUT = { x: 0, y: 100, width: 390, height: 600 };

/** Brings the app to the foreground, and returns services whose server accepts uploads. */
export async function setUpScanServices(): Promise<TestServices> {
  await setAppState('active');
  const services = createTestServices();
  services.server.onGet('/account').reply(200, createAccount());
  acceptUploads(services);
  return services;
}

export function renderScanScreen(services: TestServices, params?: ScanParams) {
  return renderScreen<'Scan'>(ScanScreen, { services, params });
}

/** Also lays out the viewfinder, which the guide frame needs. */
export async function renderCamera(
  services: TestServices,
  params?: ScanParams,
) {
  const result = renderScanScreen(services, params);
  fireEvent(await screen.findByTestId('viewfinder'), 'layout', {
    nativeEvent: { layout: PREVIEW_LAYOUT },
  });
  fireEvent(screen.getByTestId('frame-area'), 'layout', {
    nativeEvent: { layout: AREA_LAYOUT },
  });
  return result;
}

export async function getUploadedForm({ server }: TestServices) {
  await waitFor(() => expect(server.history.post).toHaveLength(1));
  return readForm(server.history.post[0]!);
}
