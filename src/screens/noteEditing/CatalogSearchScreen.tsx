import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/Button';
import { ChipButton } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SearchField } from '../../components/TextField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../types';
import { CatalogResults } from './CatalogResults';
import { CatalogTypeSheet } from './CatalogTypeSheet';
import { useTargetNote } from './useTargetNote';

const SEARCH_DELAY_MS = 250;

function SearchExamples({ onSelect }: { onSelect: (query: string) => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="menu-book"
      title={t('editing.catalog.introductionTitle')}
      message={t('editing.catalog.introductionMessage')}
    >
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {t('editing.catalog.examples', { returnObjects: true }).map(example => (
          <ChipButton
            key={example}
            label={example}
            onPress={() => onSelect(example)}
          />
        ))}
      </View>
    </EmptyState>
  );
}

export function CatalogSearchScreen({
  route: { params: target },
  navigation,
}: ScreenProps<'CatalogSearch'>) {
  const { t } = useTranslation();
  const note = useTargetNote(target);
  const [selectedType, setSelectedType] = useState<Schemas['CatalogType']>();
  const [text, setText] = useState(
    note ? `${note.denomination} ${note.country}` : '',
  );
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  return (
    <Screen
      title={t('editing.catalog.title')}
      footer={
        <Button
          isCompact
          variant="secondary"
          icon="edit"
          label={t('editing.manual.title')}
          onPress={() => navigation.navigate('ManualEntry', target)}
        />
      }
    >
      <View className="p-3">
        <SearchField
          autoFocus={note === undefined}
          placeholder={t('editing.catalog.placeholder')}
          value={text}
          onChangeText={setText}
        />
      </View>
      {query === '' ? (
        <ScrollContent className="px-3">
          <SearchExamples onSelect={setText} />
        </ScrollContent>
      ) : (
        <CatalogResults
          query={query}
          onSelect={type => {
            Keyboard.dismiss();
            setSelectedType(type);
          }}
        />
      )}
      {selectedType && (
        <CatalogTypeSheet
          type={selectedType}
          target={target}
          onClose={() => setSelectedType(undefined)}
        />
      )}
    </Screen>
  );
}
