import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { LockedSection } from '../../../components/LockedSection';
import { Text } from '../../../components/Text';
import type { Note } from '../../../types';
import { isLocked } from '../noteFacts';
import { TextLink } from '../TextLink';
import { SoldListingRow } from './SoldListingRow';

const COLLAPSED_ROW_COUNT = 4;

function getCaption(note: Note) {
  if (isLocked(note, 'soldListings') || note.trend !== null) {
    return null;
  }
  return note.soldListings.length === 0 ? 'none' : 'tooFewForTrend';
}

export function SoldListingsCard({ note }: { note: Note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { id: noteId, soldListings } = note;
  const visibleListings = isExpanded
    ? soldListings
    : soldListings.slice(0, COLLAPSED_ROW_COUNT);
  const caption = getCaption(note);
  return (
    <Card title={t('report.sales.title')}>
      {visibleListings.length > 0 && (
        <View className="-mt-2">
          {visibleListings.map(listing => (
            <SoldListingRow
              key={listing.id}
              noteId={noteId}
              listing={listing}
            />
          ))}
        </View>
      )}
      {isLocked(note, 'soldListings') && (
        <LockedSection label={t('report.sales.locked')} />
      )}
      {caption && (
        <Text variant="small" color="secondary">
          {t(`report.sales.${caption}`)}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-between gap-4">
        <TextLink
          icon="add"
          label={t('report.sales.record')}
          onPress={() => navigation.navigate('RecordSale', { noteId })}
        />
        {visibleListings.length < soldListings.length && (
          <TextLink
            label={t('report.sales.showAll', { count: soldListings.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Card>
  );
}
