import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { RootState } from '.';
import type { Services } from '../services';
import type { Download } from '../services/download';
import type { ImageCache } from '../services/imageCache';
import type { ResponseCache } from '../services/responseCache';

/** The third argument of every thunk, and `extra` in RTK Query callbacks. */
export interface ThunkExtra extends Services {
  responseCache: ResponseCache;
  imageCache: ImageCache;
  /** Downloads an API URL to a file with the session's bearer header. */
  download: Download;
}

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkExtra,
  UnknownAction
>;
