import { useEffect, useState } from 'react';

import type { FilePath } from '../services/files';
import { selectIsOffline } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { AppThunk } from '../store/thunk';

export type CachedImage =
  | { status: 'loading' | 'failed' }
  | { status: 'loaded'; uri: string; path: FilePath };

function loadImage(imageKey: string): AppThunk<CachedImage> {
  return async (_, __, { imageCache, files }) => {
    try {
      const path = await imageCache.load(imageKey);
      return { status: 'loaded', path, uri: await files.getUri(path) };
    } catch {
      return { status: 'failed' };
    }
  };
}

/** Resolves `imageKey` to a local file. Retries when the connection returns. */
export function useCachedImage(
  imageKey: string | null | undefined,
): CachedImage {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [result, setResult] = useState<{
    imageKey: string;
    image: CachedImage;
  }>();

  useEffect(() => {
    let isCurrent = true;
    if (imageKey) {
      dispatch(loadImage(imageKey)).then(
        image => isCurrent && setResult({ imageKey, image }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, imageKey, isOffline]);

  if (!imageKey) {
    return { status: 'failed' };
  }
  return result?.imageKey === imageKey ? result.image : { status: 'loading' };
}
