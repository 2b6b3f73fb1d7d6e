import type { Schemas } from '../types';
import { api } from './api';

export const { useListCountriesQuery, useSearchCatalogInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listCountries: build.query<Schemas['CatalogCountry'][], void>({
        query: () => ({ url: '/catalog/countries' }),
      }),
      searchCatalog: build.infiniteQuery<
        Schemas['CatalogTypePage'],
        string,
        number
      >({
        infiniteQueryOptions: {
          initialPageParam: 1,
          getNextPageParam: lastPage => lastPage.nextPage,
        },
        query: ({ queryArg, pageParam }) => ({
          url: '/catalog/types',
          params: { query: queryArg, page: pageParam },
        }),
      }),
    }),
  });
