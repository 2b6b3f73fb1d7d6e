import { skipToken } from '@reduxjs/toolkit/query';

import type { IdentityTarget } from '../../navigation/reportRoutes';
import { useGetNoteQuery } from '../../store/noteApi';
import type { Note } from '../../types';

/** Returns the note that the Report has loaded, or undefined for a failed scan. */
export function useTargetNote(target: IdentityTarget): Note | undefined {
  return useGetNoteQuery('noteId' in target ? target.noteId : skipToken).data;
}
