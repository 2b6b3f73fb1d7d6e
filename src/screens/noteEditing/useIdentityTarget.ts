import { StackActions, useNavigation } from '@react-navigation/native';

import type { IdentityTarget } from '../../navigation/reportRoutes';
import {
  useFileScanMutation,
  useUpdateNoteMutation,
} from '../../store/noteApi';
import type { Note, Schemas } from '../../types';

/** Returns the actions that set the identity of a note, or file a failed scan as a note. */
export function useIdentityTarget(target: IdentityTarget) {
  const navigation = useNavigation();
  const [updateNote] = useUpdateNoteMutation();
  const [fileScan] = useFileScanMutation();

  function saveIdentity(identity: Schemas['NoteIdentity']): Promise<Note> {
    return 'noteId' in target
      ? updateNote({ noteId: target.noteId, corrections: identity }).unwrap()
      : fileScan({ scanId: target.scanId, ...identity }).unwrap();
  }

  function openReport({ id: noteId }: Note) {
    if ('noteId' in target) {
      navigation.dispatch(StackActions.popTo('Report', { noteId }));
    } else {
      navigation.dispatch(StackActions.popToTop());
      navigation.navigate('Report', { noteId });
    }
  }

  return { saveIdentity, openReport };
}
