import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Text } from '../../components/Text';
import type { Note } from '../../types';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { TextLink } from './TextLink';

/** What the owner has recorded about the note. */
export function OwnerCard({ note }: { note: Note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userNotes, pricePaid, acquiredOn, storageLocation } = note;
  const isEmpty = !(userNotes || pricePaid || acquiredOn || storageLocation);
  return (
    <Card
      title={t('report.owner.title')}
      accessory={
        <TextLink
          label={t('report.actions.editNotes')}
          onPress={() => navigation.navigate('EditNotes', { noteId: note.id })}
        />
      }
    >
      {isEmpty && (
        <Text variant="small" color="secondary">
          {t('report.owner.empty')}
        </Text>
      )}
      {userNotes !== '' && <Text selectable>{userNotes}</Text>}
      <View className="gap-1.5">
        <KeyValueRow
          label={t('report.owner.pricePaid')}
          value={pricePaid && formatMoney(pricePaid.amount, pricePaid.currency)}
        />
        <KeyValueRow
          label={t('report.owner.acquiredOn')}
          value={acquiredOn && formatDate(acquiredOn)}
        />
        <KeyValueRow
          label={t('report.owner.storageLocation')}
          value={storageLocation}
        />
        <KeyValueRow
          label={t('report.owner.scannedOn')}
          value={formatDate(note.createdAt)}
        />
      </View>
    </Card>
  );
}
