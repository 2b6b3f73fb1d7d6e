import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useGetFxRatesQuery } from '../store/fxApi';
import type { FxRate } from '../types';
import { CardListItem } from './CardListItem';
import { EmptyState } from './EmptyState';
import { Flag } from './Flag';
import { RadioRow } from './ListRow';
import { QueryContent } from './QueryContent';
import { SearchField } from './TextField';

const COMMON_CURRENCIES = [
  'USD',
  'EUR',
  'GBP',
  'CAD',
  'AUD',
  'JPY',
  'INR',
  'CNY',
];

/** Filters `rates` by code or name. The selected and common currencies come first. */
function searchCurrencies(
  rates: FxRate[],
  search: string,
  selectedCurrency: string,
): FxRate[] {
  const term = search.trim().toLowerCase();
  const leadingCurrencies = [selectedCurrency, ...COMMON_CURRENCIES];
  function getRank({ currency }: FxRate): number {
    const index = leadingCurrencies.indexOf(currency);
    return index === -1 ? leadingCurrencies.length : index;
  }
  return rates
    .filter(({ currency, name }) =>
      `${currency} ${name}`.toLowerCase().includes(term),
    )
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || (first.name < second.name ? -1 : 1),
    );
}

interface Props {
  selectedCurrency: string;
  onSelect: (currency: string) => void;
}

/** A searchable currency picker that fills its parent. */
export function CurrencyList({ selectedCurrency, onSelect }: Props) {
  const { t } = useTranslation();
  const ratesQuery = useGetFxRatesQuery();
  const [search, setSearch] = useState('');
  const matches = searchCurrencies(
    ratesQuery.data ?? [],
    search,
    selectedCurrency,
  );
  return (
    <View className="flex-1 gap-3 px-3 pt-3">
      <SearchField
        placeholder={t('settings.currency.search')}
        value={search}
        onChangeText={setSearch}
      />
      <FlatList
        data={matches}
        keyExtractor={rate => rate.currency}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: { currency, name }, index }) => (
          <CardListItem index={index} itemCount={matches.length}>
            <RadioRow
              // An ISO 4217 code starts with its country's ISO 3166 code.
              leading={<Flag countryCode={currency.slice(0, 2)} width={27} />}
              label={name}
              description={currency}
              isSelected={currency === selectedCurrency}
              onPress={() => onSelect(currency)}
            />
          </CardListItem>
        )}
        ListEmptyComponent={
          <QueryContent query={ratesQuery}>
            {() => (
              <EmptyState
                icon="search-off"
                title={t('settings.currency.noMatchTitle')}
                message={t('settings.currency.noMatchMessage')}
              />
            )}
          </QueryContent>
        }
        ListFooterComponent={<View className="h-3" />}
      />
    </View>
  );
}
