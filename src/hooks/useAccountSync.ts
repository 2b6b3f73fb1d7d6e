import { useEffect, useRef } from 'react';

import { useGetAccountQuery } from '../store/accountApi';
import { api } from '../store/api';
import { selectIsOffline } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

const POLL_INTERVAL_MS = 60_000;
/** The poll also detects that an unreachable server is back. */
const OFFLINE_POLL_INTERVAL_MS = 10_000;

/** Keeps the plan and usage current, and refetches notes when their locks change. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { data: account } = useGetAccountQuery(undefined, {
    pollingInterval: isOffline ? OFFLINE_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const isPremium = account?.entitlement.isPremium;
  const wasPremium = useRef(isPremium);

  useEffect(() => {
    if (wasPremium.current !== undefined && wasPremium.current !== isPremium) {
      dispatch(api.util.invalidateTags(['Note', 'Collection']));
    }
    wasPremium.current = isPremium;
  }, [dispatch, isPremium]);
}
