import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { Icon } from '../../components/Icon';
import { NoteRow } from '../../components/NoteRow';
import { Text } from '../../components/Text';
import { useDeleteNote } from '../../hooks/useDeleteNote';
import type { NoteSummary } from '../../types';

const ACTION_WIDTH = 88;

interface Props {
  note: NoteSummary;
  /** Called with false while the row is dragged. */
  setScrollEnabled: (isEnabled: boolean) => void;
}

/** A note that is deleted by a swipe, a long press or a screen reader action. */
export const SwipeableNoteRow = memo(function SwipeableNoteRowView({
  note,
  setScrollEnabled,
}: Props) {
  const { t } = useTranslation();
  const deleteNote = useDeleteNote();
  const rowRef = useRef<SwipeRow<NoteSummary>>(null);
  const [isOpen, setIsOpen] = useState(false);

  function closeRow() {
    rowRef.current?.closeRow();
  }

  function confirmDeletion() {
    closeRow();
    deleteNote(note);
  }

  return (
    <SwipeRow
      ref={rowRef}
      disableRightSwipe
      recalculateHiddenLayout
      closeOnRowPress={false}
      rightOpenValue={-ACTION_WIDTH}
      stopRightSwipe={-ACTION_WIDTH}
      setScrollEnabled={setScrollEnabled}
      onRowOpen={() => setIsOpen(true)}
      onRowClose={() => setIsOpen(false)}
    >
      <View aria-hidden={!isOpen} className="flex-1 items-end py-px pr-px">
        <Pressable
          role="button"
          aria-label={t('common.delete')}
          onPress={confirmDeletion}
          className="flex-1 items-center justify-center bg-danger active:opacity-70"
          style={{ width: ACTION_WIDTH }}
        >
          <Icon name="delete" color="on-brand" />
          <Text variant="captionMedium" color="on-brand">
            {t('common.delete')}
          </Text>
        </Pressable>
      </View>
      <View>
        <NoteRow
          note={note}
          onPress={isOpen ? closeRow : undefined}
          onLongPress={confirmDeletion}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={confirmDeletion}
        />
      </View>
    </SwipeRow>
  );
});
