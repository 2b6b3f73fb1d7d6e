import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import type { Rotation } from '../../services/camera';
import { useTheme } from '../../theme';
import type { Side } from '../../utils/sides';
import { CameraButton } from './CameraButton';

interface Props {
  side: Side;
  rotation: Rotation;
  isCameraReady: boolean;
  isBusy: boolean;
  onPickPhotos: () => void;
  onCapture: () => void;
  onRotate: () => void;
}

export function CaptureControls({
  side,
  rotation,
  isCameraReady,
  isBusy,
  onPickPhotos,
  onCapture,
  onRotate,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: bottom }}>
      <View className="w-full max-w-[480px] flex-row items-center self-center pb-4">
        <View className="flex-1 items-center">
          <CameraButton
            accessibilityLabel={t('scan.library')}
            caption={t('scan.library')}
            rotation={rotation}
            isDisabled={isBusy}
            onPress={onPickPhotos}
          >
            <Icon name="photo-library" size={22} color="on-brand" />
          </CameraButton>
        </View>
        <Pressable
          role="button"
          aria-label={t(`scan.sides.${side}.capture`)}
          aria-busy={isBusy}
          disabled={!isCameraReady || isBusy}
          onPress={() => onCapture()}
          className={`mx-5 h-20 w-20 rounded-full border-4 border-on-brand p-1 active:p-2 ${
            isCameraReady ? 'opacity-100' : 'opacity-40'
          }`}
        >
          <View className="flex-1 items-center justify-center rounded-full bg-on-brand">
            {isBusy && (
              <ActivityIndicator aria-hidden color={colors.backdrop} />
            )}
          </View>
        </Pressable>
        <View className="flex-1 items-center">
          <CameraButton
            accessibilityLabel={t('scan.rotateFrame')}
            caption={t('scan.rotate')}
            rotation={rotation}
            isDisabled={isBusy}
            onPress={onRotate}
          >
            <Icon name="screen-rotation" size={22} color="on-brand" />
          </CameraButton>
        </View>
      </View>
    </View>
  );
}
