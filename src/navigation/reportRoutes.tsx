import type { Side } from '../screens/report/noteFacts';
import { PhotoViewerScreen } from '../screens/report/photos/PhotoViewerScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { Stack } from './Stack';

type NoteParams = { noteId: string };

/** The note to identify anew, or the failed scan to file as a note. */
export type IdentityTarget = NoteParams | { scanId: string };

export type ReportRoutes = {
  Report: NoteParams;
  PhotoViewer: NoteParams & { side: Side };
  ShareCard: NoteParams;
  EditNotes: NoteParams;
  CorrectDetails: NoteParams;
  OwnValue: NoteParams;
  RecordSale: NoteParams;
  Alternatives: NoteParams;
  CatalogSearch: IdentityTarget;
  ManualEntry: IdentityTarget;
};

export const reportScreens = (
  <>
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade' }}
    />
  </>
);
