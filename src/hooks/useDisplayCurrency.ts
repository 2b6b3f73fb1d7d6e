import { useMemo } from 'react';

import { selectIsOffline } from '../store/connectionSlice';
import { useGetFxRatesQuery } from '../store/fxApi';
import { useAppSelector } from '../store/hooks';
import { selectPreferences } from '../store/preferencesSlice';
import {
  createDisplayCurrency,
  type DisplayCurrency,
} from '../utils/displayCurrency';

const MAX_CACHE_AGE_SECONDS = 24 * 60 * 60;

export function useDisplayCurrency(): DisplayCurrency {
  const preferredCurrency = useAppSelector(
    state => selectPreferences(state).displayCurrency,
  );
  const isOffline = useAppSelector(selectIsOffline);
  const { data: rates } = useGetFxRatesQuery(undefined, {
    refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS,
  });
  return useMemo(() => {
    const rate = rates?.find(({ currency }) => currency === preferredCurrency);
    return createDisplayCurrency({ preferredCurrency, rate, isOffline });
  }, [rates, preferredCurrency, isOffline]);
}
