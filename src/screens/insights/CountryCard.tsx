import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Flag } from '../../components/Flag';
import type { Insights } from '../../types';
import { formatCount } from '../../utils/money';
import { getFlagCode } from '../../utils/flags';
import { MeterRow } from './MeterRow';

const COLLAPSED_ROW_COUNT = 5;

/** `countries` is sorted by descending note count. */
export function CountryCard({ countries }: Pick<Insights, 'countries'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCountries = isExpanded
    ? countries
    : countries.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card title={t('insights.notesByCountry')}>
      <View className="-mt-1.5">
        {visibleCountries.map(({ country, countryCode, noteCount }) => (
          <Pressable
            key={`${country}/${countryCode}`}
            role="button"
            aria-label={`${country}, ${t('common.noteCount', {
              count: noteCount,
            })}`}
            onPress={() => navigation.navigate('NoteList', { country })}
            className="min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-60"
          >
            <Flag countryCode={getFlagCode(country, countryCode)} width={27} />
            <View className="flex-1">
              <MeterRow
                label={country}
                value={formatCount(noteCount)}
                fraction={noteCount / countries[0].noteCount}
              />
            </View>
          </Pressable>
        ))}
        {countries.length > COLLAPSED_ROW_COUNT && (
          <Button
            isCompact
            variant="text"
            className="-mb-2"
            label={
              isExpanded
                ? t('insights.showFewerCountries')
                : t('insights.showAllCountries')
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </Card>
  );
}
