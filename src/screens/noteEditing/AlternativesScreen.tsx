import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ListCard, Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NoteImage } from '../../components/NoteImage';
import { NoteOrigin } from '../../components/NoteRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../types';
import { isRectified } from '../report/noteFacts';
import { NoteLoader, type NoteScreenProps } from '../report/NoteLoader';
import { CatalogTypeRow } from './CatalogTypeRow';
import { CatalogTypeSheet } from './CatalogTypeSheet';
import { useIdentityTarget } from './useIdentityTarget';

function Alternatives({ note, title }: NoteScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirmedAction();
  const target = { noteId: note.id };
  const { saveIdentity, openReport } = useIdentityTarget(target);
  const [selectedType, setSelectedType] = useState<Schemas['CatalogType']>();
  // A note filed from a failed scan has no rectified image, and no match to return to.
  const canRestoreMatch =
    note.matchLevel === null && note.sides.some(isRectified);

  function confirmRestore() {
    confirmAction({
      icon: 'undo',
      title: t('editing.alternatives.restoreTitle'),
      message: t('editing.alternatives.restoreMessage'),
      confirmLabel: t('editing.alternatives.restore'),
      action: () =>
        saveIdentity({
          catalogTypeId: null,
          manualEntry: null,
          year: null,
        }).then(openReport),
    });
  }

  return (
    <Screen title={title}>
      <ScrollContent>
        <Card>
          <NoteImage imageKey={note.sides[0].image.key} className="h-36" />
          <View className="gap-0.5">
            <Text variant="caption" color="secondary">
              {t('editing.alternatives.current')}
            </Text>
            <Text variant="subtitle">{note.denomination}</Text>
            <NoteOrigin note={note} />
          </View>
        </Card>
        {note.alternatives.length > 0 && (
          <Section title={t('editing.alternatives.similar')}>
            <ListCard>
              {note.alternatives.map(type => (
                <CatalogTypeRow
                  key={type.id}
                  type={type}
                  onPress={() => setSelectedType(type)}
                />
              ))}
            </ListCard>
          </Section>
        )}
        <Section title={t('editing.alternatives.otherWays')}>
          <ListCard>
            <ListRow
              icon="search"
              label={t('editing.catalog.title')}
              description={t('editing.alternatives.searchHint')}
              onPress={() => navigation.navigate('CatalogSearch', target)}
            />
            <ListRow
              icon="tune"
              label={t('report.actions.correct')}
              description={t('editing.alternatives.detailsHint')}
              onPress={() => navigation.navigate('CorrectDetails', target)}
            />
            <ListRow
              icon="edit"
              label={t('editing.manual.title')}
              description={t('editing.alternatives.manualHint')}
              onPress={() => navigation.navigate('ManualEntry', target)}
            />
            {canRestoreMatch && (
              <ListRow
                icon="undo"
                label={t('editing.alternatives.restore')}
                description={t('editing.alternatives.restoreHint')}
                hasChevron={false}
                onPress={confirmRestore}
              />
            )}
          </ListCard>
        </Section>
      </ScrollContent>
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

export function AlternativesScreen({ route }: ScreenProps<'Alternatives'>) {
  const { t } = useTranslation();
  return (
    <NoteLoader
      noteId={route.params.noteId}
      title={t('report.summary.notYourNote')}
      content={Alternatives}
    />
  );
}
