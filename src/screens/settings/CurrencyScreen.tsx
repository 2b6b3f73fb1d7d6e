import { useTranslation } from 'react-i18next';

import { CurrencyList } from '../../components/CurrencyList';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { useSaveDisplayCurrencyMutation } from '../../store/accountApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  preferencesChanged,
  selectPreferences,
} from '../../store/preferencesSlice';

export function CurrencyScreen({ navigation }: ScreenProps<'Currency'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { displayCurrency } = useAppSelector(selectPreferences);
  const [saveDisplayCurrency] = useSaveDisplayCurrencyMutation();

  function selectCurrency(currency: string) {
    // The phone's copy applies at once, also offline. The account's copy seeds the next sign-in.
    dispatch(preferencesChanged({ displayCurrency: currency }));
    saveDisplayCurrency(currency);
    navigation.goBack();
  }

  return (
    <Screen title={t('settings.currency.title')}>
      <CurrencyList
        selectedCurrency={displayCurrency}
        onSelect={selectCurrency}
      />
    </Screen>
  );
}
