import type { Services } from '.';
import { createNetworkError, createStatusError } from './apiError';
import type { FilePath } from './files';
import { createAuthorizationHeader } from './httpClient';

/** Rejects with an ApiError unless the server answers 200. */
export type Download = (url: string, path: FilePath) => Promise<void>;

export function createDownload(
  { http, files }: Pick<Services, 'http' | 'files'>,
  getToken: () => string | undefined,
): Download {
  return async (url, path) => {
    const token = getToken();
    const headers = token ? createAuthorizationHeader(token) : {};
    const status = await files
      .download(http.getUri({ url }), headers, path)
      .catch(() => null);
    if (status !== 200) {
      throw status === null ? createNetworkError() : createStatusError(status);
    }
  };
}
