import { useState, type Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { SlideIn } from '../../components/SlideIn';
import { Text } from '../../components/Text';
import type { ScanPhoto } from '../../services/scans/scanPhoto';
import { fitSize, type Size } from '../../utils/geometry';
import { SIDES } from '../../utils/sides';
import { FrameCorners } from './FrameCorners';
import type { DraftAction, ScanDraft } from './scanDraft';
import { ScanPhotoView, getVisibleAspectRatio } from './ScanPhotoView';
import { SideSlot } from './SideSlot';

function EnlargedPhoto({ photo }: { photo: ScanPhoto | null }) {
  const [bounds, setBounds] = useState<Size | null>(null);
  return (
    <View
      className="m-4 min-h-20 flex-1 items-center justify-center"
      onLayout={event => setBounds(event.nativeEvent.layout)}
    >
      {photo && bounds && (
        <View
          className="absolute"
          style={fitSize(getVisibleAspectRatio(photo), bounds)}
        >
          <View className="flex-1 overflow-hidden rounded-[14px]">
            <ScanPhotoView photo={photo} />
          </View>
          <FrameCorners isCaptured />
        </View>
      )}
    </View>
  );
}

interface Props {
  draft: ScanDraft;
  isBusy: boolean;
  dispatch: Dispatch<DraftAction>;
  onSubmit: () => void;
}

function NewScanActions({ draft, isBusy, dispatch, onSubmit }: Props) {
  const { t } = useTranslation();
  const hasBack = draft.back !== null;
  return (
    <>
      <View className="flex-row gap-3">
        {SIDES.map(side => (
          <SideSlot
            key={side}
            side={side}
            photo={draft[side]}
            isSelected={hasBack && side === draft.side}
            onSelect={() => dispatch({ type: 'sideSelected', side })}
            onCapture={() => dispatch({ type: 'captureStarted', side })}
            onRemove={
              side === 'back'
                ? () => dispatch({ type: 'backRemoved' })
                : undefined
            }
          />
        ))}
      </View>
      <Text variant="small" color="secondary" className="mb-2">
        {t(hasBack ? 'scan.review.checkPhotos' : 'scan.review.backHelps')}
      </Text>
      {hasBack ? (
        <>
          <Button
            label={t('scan.review.identify')}
            isLoading={isBusy}
            onPress={onSubmit}
          />
          <Button
            label={t('scan.review.swap')}
            icon="swap-horiz"
            variant="text"
            isDisabled={isBusy}
            onPress={() => dispatch({ type: 'sidesSwapped' })}
          />
        </>
      ) : (
        <>
          <Button
            label={t('scan.review.addBack')}
            isDisabled={isBusy}
            onPress={() => dispatch({ type: 'captureStarted', side: 'back' })}
          />
          <Button
            label={t('scan.review.skip')}
            variant="text"
            isLoading={isBusy}
            onPress={onSubmit}
          />
        </>
      )}
    </>
  );
}

function AddBackActions({ isBusy, dispatch, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="heading">
        {t('scan.review.addToReportTitle')}
      </Text>
      <Text variant="small" color="secondary" className="mb-2">
        {t('scan.review.addToReportMessage')}
      </Text>
      <Button
        label={t('scan.review.addToReport')}
        isLoading={isBusy}
        onPress={onSubmit}
      />
      <Button
        label={t('scan.retake')}
        variant="text"
        isDisabled={isBusy}
        onPress={() => dispatch({ type: 'captureStarted', side: 'back' })}
      />
    </>
  );
}

/** The selected photo, enlarged to judge its focus, above a panel with the next steps. */
export function PhotoReview(props: Props) {
  const { bottom } = useSafeAreaInsets();
  const { draft } = props;
  return (
    <>
      <EnlargedPhoto photo={draft[draft.side]} />
      <SlideIn distance={120}>
        <View
          className="w-full max-w-[520px] shrink self-center rounded-t-3xl bg-card"
          style={{ paddingBottom: bottom }}
        >
          <ScrollView>
            <View className="gap-1 px-5 pb-2 pt-5">
              {draft.front ? (
                <NewScanActions {...props} />
              ) : (
                <AddBackActions {...props} />
              )}
            </View>
          </ScrollView>
        </View>
      </SlideIn>
    </>
  );
}
