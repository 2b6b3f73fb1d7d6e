import { api } from '../store/api';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that refetches the album's data and resolves when the requests settle. */
export function useRefreshCollection(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(api.util.invalidateTags(['Account', 'Collection']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
