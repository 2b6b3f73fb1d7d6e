import { AlternativesScreen } from '../screens/noteEditing/AlternativesScreen';
import { CatalogSearchScreen } from '../screens/noteEditing/CatalogSearchScreen';
import { CorrectDetailsScreen } from '../screens/noteEditing/CorrectDetailsScreen';
import { EditNotesScreen } from '../screens/noteEditing/EditNotesScreen';
import { ManualEntryScreen } from '../screens/noteEditing/ManualEntryScreen';
import { OwnValueScreen } from '../screens/noteEditing/OwnValueScreen';
import { RecordSaleScreen } from '../screens/noteEditing/RecordSaleScreen';
import { PhotoViewerScreen } from '../screens/report/photos/PhotoViewerScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { ShareCardScreen } from '../screens/share/ShareCardScreen';
import type { Side } from '../utils/sides';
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
      // From iOS 26 a drag anywhere pops the screen, which would interrupt panning.
      options={{ animation: 'fade', fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="ShareCard" component={ShareCardScreen} />
    <Stack.Screen name="EditNotes" component={EditNotesScreen} />
    <Stack.Screen name="CorrectDetails" component={CorrectDetailsScreen} />
    <Stack.Screen name="OwnValue" component={OwnValueScreen} />
    <Stack.Screen name="RecordSale" component={RecordSaleScreen} />
    <Stack.Screen name="Alternatives" component={AlternativesScreen} />
    <Stack.Screen name="CatalogSearch" component={CatalogSearchScreen} />
    <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
  </>
);
