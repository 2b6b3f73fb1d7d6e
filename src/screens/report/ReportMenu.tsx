import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useDeleteNote } from '../../hooks/useDeleteNote';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useReanalyzeNoteMutation } from '../../store/noteApi';
import type { Note } from '../../types';

interface Props {
  note: Note;
  isVisible: boolean;
  onClose: () => void;
}

export function ReportMenu({ note, isVisible, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const confirmAndDelete = useDeleteNote();
  const [reanalyzeNote] = useReanalyzeNoteMutation();

  function openEditor(route: 'EditNotes' | 'CorrectDetails' | 'OwnValue') {
    onClose();
    navigation.navigate(route, { noteId: note.id });
  }

  function analyzeAgain() {
    onClose();
    reanalyzeNote(note.id).unwrap().catch(showError);
  }

  async function deleteAndGoBack() {
    onClose();
    if (await confirmAndDelete(note)) {
      navigation.goBack();
    }
  }

  return (
    <Sheet
      isList
      isVisible={isVisible}
      title={note.denomination}
      onClose={onClose}
    >
      <ListRow
        icon="edit-note"
        label={t('report.actions.editNotes')}
        onPress={() => openEditor('EditNotes')}
      />
      <ListRow
        icon="tune"
        label={t('report.actions.correct')}
        description={t('report.actions.correctHint')}
        onPress={() => openEditor('CorrectDetails')}
      />
      <ListRow
        icon="sell"
        label={t('report.actions.ownValue')}
        onPress={() => openEditor('OwnValue')}
      />
      <ListRow
        icon="refresh"
        label={t('report.actions.analyzeAgain')}
        description={t(
          note.analysisUsesScan
            ? 'report.actions.firstAnalysisHint'
            : 'report.actions.analyzeAgainHint',
        )}
        hasChevron={false}
        onPress={analyzeAgain}
      />
      <Divider className="mx-card my-1" />
      <ListRow
        isDestructive
        icon="delete-outline"
        label={t('common.delete')}
        hasChevron={false}
        onPress={deleteAndGoBack}
      />
    </Sheet>
  );
}
