import { toApiError } from '../services/apiError';
import type {
  Album,
  Category,
  Insights,
  Note,
  NotePage,
  NoteQuery,
  NoteSort,
  Schemas,
} from '../types';
import { api } from './api';
import type { AppThunk } from './thunk';

const COLLECTION_QUERY_OPTIONS = {
  extraOptions: { isAvailableOffline: true },
  providesTags: ['Collection'],
} as const;

export const DEFAULT_NOTE_SORT: NoteSort = 'newest';

const albumApi = api.injectEndpoints({
  endpoints: build => ({
    getAlbum: build.query<Album, void>({
      ...COLLECTION_QUERY_OPTIONS,
      query: () => ({ url: '/album' }),
    }),
    getFacets: build.query<Schemas['AlbumFacets'], { category?: Category }>({
      ...COLLECTION_QUERY_OPTIONS,
      query: params => ({ url: '/album/facets', params }),
    }),
    getInsights: build.query<Insights, void>({
      ...COLLECTION_QUERY_OPTIONS,
      query: () => ({ url: '/album/insights' }),
    }),
    listNotes: build.infiniteQuery<NotePage, Omit<NoteQuery, 'page'>, number>({
      ...COLLECTION_QUERY_OPTIONS,
      infiniteQueryOptions: {
        initialPageParam: 1,
        getNextPageParam: lastPage => lastPage.nextPage,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/notes',
        params: { ...queryArg, page: pageParam },
      }),
    }),
  }),
});

export const {
  useGetAlbumQuery,
  useGetFacetsQuery,
  useGetInsightsQuery,
  useListNotesInfiniteQuery,
} = albumApi;

/** Fetches a category's first page, so that its list opens at once and offline. */
export function prefetchCategory(category: Category) {
  return albumApi.endpoints.listNotes.initiate(
    { category, sort: DEFAULT_NOTE_SORT },
    { subscribe: false, forceRefetch: true },
  );
}

/** Deletes a note on the server, and its images and cached responses on the phone. */
export function deleteNote(noteId: string): AppThunk {
  return async (dispatch, _, { http, imageCache, responseCache }) => {
    const url = `/notes/${noteId}`;
    try {
      const { data: note } = await http.get<Note>(url);
      await http.delete(url);
      const images = note.sides.flatMap(side => [
        side.image,
        side.original,
        side.thumbnail,
      ]);
      await Promise.all(
        [...new Set(images.map(image => image.key))].map(imageCache.remove),
      );
    } catch (error) {
      // Another device may have deleted the note already.
      if (toApiError(error).code !== 'not_found') {
        throw error;
      }
    }
    await responseCache.removeContaining(noteId);
    dispatch(api.util.invalidateTags(['Collection']));
  };
}
