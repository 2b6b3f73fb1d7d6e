import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { useDisplayCurrency } from '../../hooks/useDisplayCurrency';
import type { ScreenProps } from '../../navigation/types';
import { NoteLoader, type NoteScreenProps } from '../report/NoteLoader';
import { createCardContent, describeCard } from './cardContent';
import { CardPreview } from './CardPreview';
import { createCardPicture } from './drawCard';
import { useCardAssets } from './useCardAssets';
import { useShareCard } from './useShareCard';

function ShareCard({
  note,
  title,
  onRetry,
}: NoteScreenProps & { onRetry: () => void }) {
  const { t } = useTranslation();
  const { formatValue } = useDisplayCurrency();
  const [isSerialShown, setIsSerialShown] = useState(false);
  const [side] = note.sides;
  const { assets, hasFailed } = useCardAssets(side.image.key);
  const sharing = useShareCard(note.denomination);
  const content = useMemo(
    () => createCardContent(note, { side, isSerialShown, formatValue }),
    [note, side, isSerialShown, formatValue],
  );
  const picture = useMemo(
    () => assets && createCardPicture(content, assets),
    [content, assets],
  );
  const hiddenState = content.cover === 'all' ? 'photoBlurred' : 'serialHidden';

  return (
    <Screen
      title={title}
      footer={
        <>
          {sharing.errorMessage !== null && (
            <Notice tone="error" message={t('share.failed')} />
          )}
          <Button
            icon="ios-share"
            label={t('share.share')}
            isDisabled={picture === null}
            isLoading={sharing.isPending}
            onPress={() => picture && sharing.run(picture)}
          />
        </>
      }
    >
      <ScrollContent>
        {hasFailed ? (
          <EmptyState
            icon="hide-image"
            title={t('share.photoFailedTitle')}
            message={t('share.photoFailedMessage')}
          >
            <Button
              icon="refresh"
              label={t('common.retry')}
              onPress={onRetry}
            />
          </EmptyState>
        ) : (
          <CardPreview picture={picture} description={describeCard(content)} />
        )}
        <ListCard>
          <SwitchRow
            label={t('share.showSerial')}
            description={t(
              `share.${isSerialShown ? 'serialShown' : hiddenState}`,
            )}
            value={isSerialShown}
            onValueChange={setIsSerialShown}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

/** Remounts for a retry, and for a new photo, which must never get the old one's cover. */
function ReloadingShareCard(props: NoteScreenProps) {
  const [attempt, setAttempt] = useState(0);
  return (
    <ShareCard
      key={`${props.note.sides[0].image.key}/${attempt}`}
      {...props}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>) {
  const { t } = useTranslation();
  return (
    <NoteLoader
      noteId={route.params.noteId}
      title={t('share.title')}
      content={ReloadingShareCard}
    />
  );
}
