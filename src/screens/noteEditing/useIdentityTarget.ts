import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { IdentityTarget } from '../../navigation/reportRoutes';
import {
  useFileScanMutation,
  useUpdateNoteMutation,
} from '../../store/noteApi';
import type { Note, Schemas } from '../../types';
import { formatTypeOrigin } from './catalogTypeText';

/** Returns the actions that set the identity of a note, or file a failed scan as a note. */
export function useIdentityTarget(target: IdentityTarget) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirmedAction();
  const [updateNote] = useUpdateNoteMutation();
  const [fileScan] = useFileScanMutation();

  function saveIdentity(identity: Schemas['NoteIdentity']): Promise<Note> {
    return 'noteId' in target
      ? updateNote({ noteId: target.noteId, corrections: identity }).unwrap()
      : fileScan({ scanId: target.scanId, ...identity }).unwrap();
  }

  function openReport({ id: noteId }: Note) {
    if ('noteId' in target) {
      navigation.dispatch(StackActions.popTo('Report', { noteId }));
    } else {
      navigation.dispatch(StackActions.popToTop());
      navigation.navigate('Report', { noteId });
    }
  }

  function confirmCatalogType(type: Schemas['CatalogType']) {
    confirmAction({
      title: t('editing.catalog.confirmTitle'),
      message: [
        `${type.denomination}, ${formatTypeOrigin(type)}`,
        type.series,
        type.frontSubject &&
          t('editing.catalog.front', { subject: type.frontSubject }),
        type.backSubject &&
          t('editing.catalog.back', { subject: type.backSubject }),
      ]
        .filter(Boolean)
        .join('\n'),
      confirmLabel: t('editing.catalog.confirm'),
      successMessage: t('editing.catalog.chosen', { name: type.denomination }),
      action: () => saveIdentity({ catalogTypeId: type.id }).then(openReport),
    });
  }

  return { saveIdentity, openReport, confirmCatalogType };
}
