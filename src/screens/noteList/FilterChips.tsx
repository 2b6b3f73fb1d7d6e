import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipButton } from '../../components/Chip';
import { Flag } from '../../components/Flag';
import { RadioRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useGetFacetsQuery } from '../../store/albumApi';
import { getFlagCode } from '../../utils/flags';
import type { NoteFilters } from './noteFilters';

interface FilterChipProps<Value> {
  title: string;
  /** The label of the option that clears the filter. */
  allLabel: string;
  options: {
    value: Value;
    label: string;
    noteCount: number;
    leading?: ReactNode;
  }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<Value extends string | number>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedLabel =
    options.find(option => option.value === value)?.label ?? String(value);

  function select(newValue: Value | undefined) {
    onChange(newValue);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ChipButton
        label={value === undefined ? allLabel : selectedLabel}
        trailingIcon="expand-more"
        isSelected={value !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isList
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <RadioRow
          label={allLabel}
          isSelected={value === undefined}
          onPress={() => select(undefined)}
        />
        {options.map(option => (
          <RadioRow
            key={option.value}
            leading={option.leading}
            label={option.label}
            description={t('common.noteCount', { count: option.noteCount })}
            isSelected={option.value === value}
            onPress={() => select(option.value)}
          />
        ))}
      </Sheet>
    </>
  );
}

interface Props {
  filters: NoteFilters;
  onChange: (filters: NoteFilters) => void;
}

export function FilterChips({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const { countries = [], decades = [] } =
    useGetFacetsQuery({ category: filters.category }).data ?? {};
  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      <FilterChip
        title={t('album.list.filterByCountry')}
        allLabel={t('album.list.allCountries')}
        options={countries.map(({ country, countryCode, noteCount }) => ({
          value: country,
          label: country,
          noteCount,
          leading: (
            <Flag countryCode={getFlagCode(country, countryCode)} width={27} />
          ),
        }))}
        value={filters.country}
        onChange={country => onChange({ ...filters, country })}
      />
      <FilterChip
        title={t('album.list.filterByDecade')}
        allLabel={t('album.list.allYears')}
        options={decades.map(({ decade, noteCount }) => ({
          value: decade,
          label: t('album.list.decade', { decade }),
          noteCount,
        }))}
        value={filters.decade}
        onChange={decade => onChange({ ...filters, decade })}
      />
    </View>
  );
}
