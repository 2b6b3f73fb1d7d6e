import { usePreventRemove } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDialog } from '../../components/Dialog';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import type { ScreenProps } from '../../navigation/types';
import { useGetNoteQuery } from '../../store/noteApi';
import { CameraPrompt } from './CameraPrompt';
import { PhotoReview } from './PhotoReview';
import { hasPhoto } from './scanDraft';
import { ScanTopBar } from './ScanTopBar';
import { useCameraAccess } from './useCameraAccess';
import { useScanDraft } from './useScanDraft';
import { useScansLeft } from './useStartScan';
import { Viewfinder } from './Viewfinder';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const noteId = route.params?.noteId ?? null;
  const { t } = useTranslation();
  const showDialog = useDialog();
  const scansLeft = useScansLeft();
  const { data: note } = useGetNoteQuery(noteId ?? skipToken);
  const camera = useCameraAccess();
  const {
    draft,
    dispatch,
    isBusy,
    isLibraryOpen,
    isSubmitted,
    capturePhoto,
    pickPhotos,
    submit,
  } = useScanDraft(noteId, route.params?.replacedScanId);

  const isReviewing = draft.step === 'review';
  const canReturnToReview = !isReviewing && hasPhoto(draft);

  usePreventRemove(hasPhoto(draft) && !isSubmitted, async ({ data }) => {
    if (canReturnToReview) {
      dispatch({ type: 'captureCanceled' });
      return;
    }
    const isConfirmed = await showDialog({
      title: t('scan.discardDraft.title'),
      message: t('scan.discardDraft.message'),
      confirmLabel: t('scan.discardDraft.confirm'),
      cancelLabel: t('scan.discardDraft.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (isSubmitted && noteId === null) {
      navigation.popTo('Tabs', { screen: 'Album' });
    } else if (isSubmitted) {
      navigation.goBack();
    }
  }, [isSubmitted, noteId, navigation]);

  const allowance =
    scansLeft === null ? null : t('scan.scansLeft', { count: scansLeft });
  const usesScan = noteId === null || note?.analysisUsesScan;
  const topBarProps = {
    status: usesScan ? allowance : t('scan.addingBackIsFree'),
    exitAction: canReturnToReview ? 'back' : 'close',
    onExit: navigation.goBack,
  } as const;

  return (
    <View className="flex-1 bg-backdrop">
      <FocusedStatusBar isOnDark />
      {camera.status === 'granted' && (
        <Viewfinder
          side={route.params?.missingSide ?? draft.side}
          isCovered={isReviewing}
          isPaused={isLibraryOpen}
          isBusy={isBusy}
          topBarProps={topBarProps}
          onCapture={capturePhoto}
          onPickPhotos={pickPhotos}
          onError={camera.reportFailure}
        />
      )}
      {isReviewing && (
        <View className="flex-1 bg-backdrop">
          <ScanTopBar {...topBarProps} />
          <PhotoReview
            draft={draft}
            isBusy={isBusy}
            dispatch={dispatch}
            onSubmit={submit}
          />
        </View>
      )}
      {!isReviewing && camera.status !== 'granted' && (
        <>
          <ScanTopBar {...topBarProps} />
          {camera.status !== 'checking' && (
            <CameraPrompt
              status={camera.status}
              isBusy={isBusy}
              onRequestAccess={camera.requestAccess}
              onPickPhotos={pickPhotos}
            />
          )}
        </>
      )}
    </View>
  );
}
