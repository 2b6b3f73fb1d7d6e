import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, type ChipTone } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { PendingScan } from '../../../services/scans/pendingScan';
import { selectIsOnline } from '../../../store/connectionSlice';
import { useAppSelector } from '../../../store/hooks';
import { formatTime } from '../../../utils/dates';
import { NOTE_ASPECT_RATIO } from '../guideFrameGeometry';
import { ScanPhotoView } from '../ScanPhotoView';
import { FailureAdvice } from './FailureAdvice';
import { ScanningSweep } from './ScanningSweep';
import { useDiscardScan } from './useDiscardScan';

const THUMBNAIL_WIDTH = 84;
const NARROW_THUMBNAIL_WIDTH = 52;

interface Status {
  title: string;
  label: string;
  tone: ChipTone;
  icon?: IconName;
}

function describeStatus(
  { state, noteId }: PendingScan,
  isOnline: boolean,
  t: TFunction,
): Status {
  const savedTitle = t(
    noteId === null ? 'scan.pending.saved' : 'scan.pending.addingBack',
  );
  switch (state.status) {
    case 'queued':
      if (!isOnline) {
        return {
          title: savedTitle,
          label: t('scan.pending.offline'),
          tone: 'warning',
          icon: 'cloud-off',
        };
      }
      return state.notBeforeMs > 0
        ? {
            title: savedTitle,
            label: t('scan.pending.retrying'),
            tone: 'warning',
            icon: 'sync',
          }
        : {
            title: savedTitle,
            label: t('scan.pending.queued'),
            tone: 'neutral',
          };
    case 'awaitingQuota': {
      const time = formatTime(state.notBeforeMs);
      return {
        title: t('scan.limit.title'),
        label: t('scan.pending.awaitingQuota', { time }),
        tone: 'warning',
        icon: 'schedule',
      };
    }
    case 'uploading': {
      const percent = Math.round(100 * state.progress);
      return {
        title: t('scan.pending.sending'),
        label: t('scan.pending.uploading', { percent }),
        tone: 'primary',
      };
    }
    case 'failed':
      return {
        title: t(`scan.failures.${state.errorCode}.title`),
        label: t('scan.pending.failed'),
        tone: 'error',
      };
    default:
      return {
        title: t('scan.pending.identifying'),
        label: t('scan.pending.analyzing'),
        tone: 'primary',
      };
  }
}

export function PendingScanRow({ scan }: { scan: PendingScan }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const discardScan = useDiscardScan();
  const thumbnailWidth = useIsNarrow()
    ? NARROW_THUMBNAIL_WIDTH
    : THUMBNAIL_WIDTH;
  const { state } = scan;
  const { title, ...chipProps } = describeStatus(scan, isOnline, t);
  const photo = scan.front ?? scan.back;
  const isWaiting =
    state.status === 'queued' || state.status === 'awaitingQuota';

  return (
    <View testID="pending-scan" className="gap-2.5 p-3">
      <View className="flex-row items-center gap-3">
        <View
          className="overflow-hidden rounded-md bg-inset"
          style={{
            width: thumbnailWidth,
            height: thumbnailWidth / NOTE_ASPECT_RATIO,
          }}
        >
          {photo && <ScanPhotoView photo={photo} />}
          {state.status === 'analyzing' && (
            <ScanningSweep width={thumbnailWidth} />
          )}
        </View>
        <View className="flex-1 gap-1">
          <Text aria-live="polite" variant="label">
            {title}
          </Text>
          <View className="flex-row items-center gap-2">
            <Chip {...chipProps} />
            {state.status === 'uploading' && (
              <View className="flex-1">
                <ProgressBar fraction={state.progress} />
              </View>
            )}
          </View>
        </View>
        {isWaiting && (
          <IconButton
            icon="delete-outline"
            color="secondary"
            accessibilityLabel={t('scan.pending.discardScan')}
            className="-ml-3 -mr-2"
            onPress={() => discardScan(scan.id)}
          />
        )}
      </View>
      {state.status === 'failed' && (
        <FailureAdvice scan={scan} errorCode={state.errorCode} />
      )}
    </View>
  );
}
