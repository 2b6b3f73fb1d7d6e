import { useTranslation } from 'react-i18next';

import { deleteNote } from '../store/albumApi';
import { useAppDispatch } from '../store/hooks';
import type { NoteSummary } from '../types';
import { useConfirmedAction } from './useConfirmedAction';

/** Returns a function that deletes a note after a confirmation and resolves to true if it did. */
export function useDeleteNote(): (
  note: Pick<NoteSummary, 'id' | 'denomination'>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmedAction();
  return note =>
    confirmAction({
      icon: 'delete',
      isDestructive: true,
      title: t('common.deleteNote.title'),
      message: t('common.deleteNote.message', { name: note.denomination }),
      confirmLabel: t('common.deleteNote.confirm'),
      successMessage: t('common.deleteNote.done'),
      action: () => dispatch(deleteNote(note.id)),
    });
}
