import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { Note } from '../../types';
import { formatTime } from '../../utils/dates';
import { usePendingScans } from '../scan';
import { getMissingSide } from './noteFacts';
import { useAddMissingSide } from './useAddMissingSide';
import { isAnalyzing } from './useReportQuery';

function AnalysisNotice({ note }: { note: Note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const upload = usePendingScans().scans.find(scan => scan.noteId === note.id);
  if (isAnalyzing(note.scan)) {
    return <Notice icon="autorenew" message={t('report.analysis.pending')} />;
  }
  if (upload?.state.status === 'failed') {
    return (
      <Notice tone="error" message={t('report.analysis.uploadFailed')}>
        <Button
          isCompact
          variant="text"
          label={t('report.analysis.review')}
          onPress={() => navigation.navigate('PendingUploads')}
        />
      </Notice>
    );
  }
  if (upload?.state.status === 'awaitingQuota') {
    const time = formatTime(upload.state.notBeforeMs);
    return (
      <Notice
        tone="warning"
        icon="schedule"
        message={t('report.analysis.awaitingQuota', { time })}
      />
    );
  }
  return (
    upload && (
      <Notice icon="cloud-upload" message={t('report.analysis.queued')} />
    )
  );
}

const MATCH_ADVICE = {
  front: 'addFront',
  back: 'addBack',
  none: 'addLight',
} as const;

/** Says what a likely or partial match means, and what would improve it. */
function MatchAdvice({ note }: { note: Note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addMissingSide = useAddMissingSide(note);
  const { id: noteId, matchLevel } = note;
  if (matchLevel !== 'likely' && matchLevel !== 'partial') {
    return null;
  }
  const missingSide = getMissingSide(note);
  const hasAlternatives = note.alternatives.length > 0;
  return (
    <Card>
      <Text variant="small">
        {t(`report.notices.${matchLevel}`)}{' '}
        {t(`report.notices.${MATCH_ADVICE[missingSide ?? 'none']}`)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {missingSide && (
          <Button
            isCompact
            icon="add-a-photo"
            label={t(`report.photos.${missingSide}.add`)}
            className="grow"
            onPress={() => addMissingSide(missingSide)}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t(`report.notices.${hasAlternatives ? 'compare' : 'search'}`)}
          className="grow"
          onPress={() =>
            navigation.navigate(
              hasAlternatives ? 'Alternatives' : 'CatalogSearch',
              { noteId },
            )
          }
        />
      </View>
    </Card>
  );
}

export function ReportNotices({ note }: { note: Note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { duplicateNoteIds } = note;
  return (
    <>
      <AnalysisNotice note={note} />
      {note.sidesAgree === false && (
        <Notice tone="warning" message={t('report.notices.sidesDisagree')} />
      )}
      <MatchAdvice note={note} />
      {duplicateNoteIds.length > 0 && (
        <Notice
          icon="file-copy"
          message={t('report.notices.duplicate', {
            count: duplicateNoteIds.length,
          })}
        >
          <Button
            isCompact
            variant="text"
            label={t('report.notices.viewDuplicate')}
            onPress={() =>
              navigation.dispatch(
                StackActions.push('Report', { noteId: duplicateNoteIds[0] }),
              )
            }
          />
        </Notice>
      )}
    </>
  );
}
