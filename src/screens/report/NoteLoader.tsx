import type { ComponentType } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { useGetNoteQuery } from '../../store/noteApi';
import type { Note } from '../../types';

export interface NoteScreenProps {
  note: Note;
  title: string;
}

interface Props {
  noteId: string;
  title: string;
  content: ComponentType<NoteScreenProps>;
}

/** Renders `content` once the note has loaded, and a loading or error screen until then. */
export function NoteLoader({ noteId, title, content: Content }: Props) {
  const noteQuery = useGetNoteQuery(noteId);
  if (noteQuery.data) {
    return <Content note={noteQuery.data} title={title} />;
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryContent query={noteQuery}>{() => null}</QueryContent>
      </ScrollContent>
    </Screen>
  );
}
