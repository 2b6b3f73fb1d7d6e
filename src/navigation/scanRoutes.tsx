import { PendingUploadsScreen } from '../screens/scan/pending/PendingUploadsScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import type { Side } from '../utils/sides';
import { SLIDE_UP_OPTIONS, Stack } from './Stack';

export interface ScanParams {
  /** Captures only the missing side, for this note. */
  noteId?: string;
  /** The side that the camera asks for with `noteId`. Defaults to the back. */
  missingSide?: Side;
  /** A failed scan that is discarded once the new one is submitted. */
  replacedScanId?: string;
}

export type ScanRoutes = {
  Scan: ScanParams | undefined;
  PendingUploads: undefined;
};

export const scanScreens = (
  <>
    <Stack.Screen
      name="Scan"
      component={ScanScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen name="PendingUploads" component={PendingUploadsScreen} />
  </>
);
