import type { Note, Scan, Schemas } from '../types';
import { api } from './api';

interface NoteArgs {
  noteId: string;
}

interface ChecklistAnswer extends NoteArgs {
  itemId: string;
  /** Null clears the answer. */
  isSeen: boolean | null;
}

function createNoteTag(noteId: string) {
  return { type: 'Note', id: noteId } as const;
}

const queryApi = api.injectEndpoints({
  endpoints: build => ({
    getNote: build.query<Note, string>({
      query: noteId => ({ url: `/notes/${noteId}` }),
      providesTags: (_note, _error, noteId) => [createNoteTag(noteId)],
      extraOptions: { isAvailableOffline: true },
    }),
  }),
});

/** Fetches a note, so that its report opens at once and offline. */
export function prefetchNote(noteId: string) {
  return queryApi.util.prefetch('getNote', noteId, { force: true });
}

/** Shows the returned note at once. The invalidation also renews its offline copy. */
const NOTE_MUTATION_OPTIONS = {
  invalidatesTags: (note: Note | undefined) =>
    note ? (['Collection', createNoteTag(note.id)] as const) : [],
  async onQueryStarted(
    _args: unknown,
    {
      dispatch,
      queryFulfilled,
    }: {
      dispatch: (action: unknown) => unknown;
      queryFulfilled: Promise<{ data: Note }>;
    },
  ) {
    // The caller handles a rejection.
    const note = (await queryFulfilled.catch(() => null))?.data;
    if (note) {
      dispatch(
        queryApi.util.upsertQueryEntries([
          { endpointName: 'getNote', arg: note.id, value: note },
        ]),
      );
    }
  },
};

export const {
  useAddSaleMutation,
  useAnswerChecklistMutation,
  useFileScanMutation,
  useGetNoteQuery,
  useReanalyzeNoteMutation,
  useRemoveSaleMutation,
  useUpdateNoteMutation,
} = queryApi.injectEndpoints({
  endpoints: build => ({
    updateNote: build.mutation<Note, NoteArgs & Schemas['NoteUpdate']>({
      ...NOTE_MUTATION_OPTIONS,
      query: ({ noteId, ...data }) => ({
        method: 'PATCH',
        url: `/notes/${noteId}`,
        data,
      }),
    }),
    fileScan: build.mutation<
      Note,
      { scanId: string } & Schemas['NoteIdentity']
    >({
      ...NOTE_MUTATION_OPTIONS,
      query: ({ scanId, ...data }) => ({
        method: 'POST',
        url: `/scans/${scanId}/note`,
        data,
      }),
    }),
    addSale: build.mutation<Note, NoteArgs & Schemas['SaleRequest']>({
      ...NOTE_MUTATION_OPTIONS,
      query: ({ noteId, ...data }) => ({
        method: 'POST',
        url: `/notes/${noteId}/sales`,
        data,
      }),
    }),
    removeSale: build.mutation<Note, NoteArgs & { saleId: string }>({
      ...NOTE_MUTATION_OPTIONS,
      query: ({ noteId, saleId }) => ({
        method: 'DELETE',
        url: `/notes/${noteId}/sales/${saleId}`,
      }),
    }),
    reanalyzeNote: build.mutation<Scan, string>({
      query: noteId => ({ method: 'POST', url: `/notes/${noteId}/analysis` }),
      invalidatesTags: (_scan, _error, noteId) => [createNoteTag(noteId)],
    }),
    // Responses to rapid answers may arrive out of order, so only the refetch
    // after the last one updates the score.
    answerChecklist: build.mutation<Note, ChecklistAnswer>({
      query: ({ noteId, itemId, isSeen }) => ({
        method: 'PATCH',
        url: `/notes/${noteId}`,
        data: { checklistAnswers: { [itemId]: isSeen } },
      }),
      invalidatesTags: (_note, _error, { noteId }) => [createNoteTag(noteId)],
      onQueryStarted({ noteId, itemId, isSeen }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          queryApi.util.updateQueryData('getNote', noteId, note => {
            const item = note.authenticity.checklist.find(
              ({ id }) => id === itemId,
            );
            if (item) {
              item.isSeen = isSeen;
            }
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});
