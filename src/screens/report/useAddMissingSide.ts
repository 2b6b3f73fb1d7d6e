import { useNavigation } from '@react-navigation/native';

import type { Note } from '../../types';
import type { Side } from '../../utils/sides';
import { useStartScan } from '../scan';

/** Returns a function that opens the camera for a side of `note`. The daily limit applies only if the analysis uses a scan. */
export function useAddMissingSide(note: Note): (missingSide: Side) => void {
  const navigation = useNavigation();
  const startScan = useStartScan();

  return missingSide => {
    const params = { noteId: note.id, missingSide };
    if (note.analysisUsesScan) {
      startScan(params);
    } else {
      navigation.navigate('Scan', params);
    }
  };
}
