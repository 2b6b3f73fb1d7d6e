import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipButton } from '../../components/Chip';
import { IconBadge } from '../../components/Icon';
import { ListRow, RadioRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/Toast';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useUpdateNoteMutation } from '../../store/noteApi';
import type { Category, Note } from '../../types';
import { CATEGORIES, CATEGORY_ICONS } from '../../utils/categories';

export function CategoryPicker({ note }: { note: Note }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const [updateNote] = useUpdateNoteMutation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`categories.${note.category}`);

  /** A null `category` restores the automatic one. */
  function moveNote(category: Category | null) {
    setIsOpen(false);
    updateNote({ noteId: note.id, category })
      .unwrap()
      .then(movedNote => {
        const name = t(`categories.${movedNote.category}`);
        showToast(t('report.summary.moved', { category: name }));
      }, showError);
  }

  return (
    <>
      <ChipButton
        label={label}
        trailingIcon="expand-more"
        accessibilityLabel={t('report.summary.changeCategory', {
          category: label,
        })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isList
        isVisible={isOpen}
        title={t('report.summary.category')}
        onClose={() => setIsOpen(false)}
      >
        {CATEGORIES.map(category => (
          <RadioRow
            key={category}
            leading={
              <IconBadge
                name={CATEGORY_ICONS[category]}
                color={`category-${category}`}
              />
            }
            label={t(`categories.${category}`)}
            isSelected={category === note.category}
            onPress={() => moveNote(category)}
          />
        ))}
        {note.categoryOverridden && (
          <ListRow
            leading={<IconBadge name="undo" color="secondary" />}
            label={t('report.summary.automatic')}
            description={t('report.summary.automaticHint')}
            hasChevron={false}
            onPress={() => moveNote(null)}
          />
        )}
      </Sheet>
    </>
  );
}
