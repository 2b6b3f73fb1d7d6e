import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { ChipButton } from '../../../components/Chip';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Text } from '../../../components/Text';
import type { Note } from '../../../types';
import { isLocked, isReplica } from '../noteFacts';

function UnlockChip({ section }: { section: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ChipButton
      tone="primary"
      icon="lock"
      label={t('common.unlock')}
      accessibilityLabel={t('common.unlockSection', { section })}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

export function IdentityCard({ note }: { note: Note }) {
  const { t } = useTranslation();
  const pickLabel = t('report.identity.pickNumber');
  const pickNumber =
    note.pickNumber &&
    t('report.identity.pickValue', { number: note.pickNumber });
  return (
    <Card title={t('report.identity.title')}>
      {isReplica(note) && note.catalogTypeId !== null && (
        <Text variant="small" color="secondary">
          {t('report.identity.replicaDetails')}
        </Text>
      )}
      <View className="gap-1.5">
        {note.issuer === null ? (
          <KeyValueRow
            label={t('report.identity.country')}
            value={note.country}
          />
        ) : (
          <KeyValueRow
            label={t('report.identity.issuer')}
            value={note.issuer}
          />
        )}
        <KeyValueRow label={t('report.identity.series')} value={note.series} />
        <KeyValueRow
          label={pickLabel}
          value={
            isLocked(note, 'pickNumber') ? (
              <UnlockChip section={pickLabel} />
            ) : (
              pickNumber
            )
          }
        />
        <KeyValueRow
          label={t('report.identity.signatures')}
          value={note.signatures.join('\n')}
        />
        <KeyValueRow
          label={t('report.photos.front.name')}
          value={note.frontSubject}
        />
        <KeyValueRow
          label={t('report.photos.back.name')}
          value={note.backSubject}
        />
      </View>
      {note.catalogTypeId === null && (
        <Text variant="small" color="secondary">
          {t('report.identity.missingDetails')}
        </Text>
      )}
    </Card>
  );
}
