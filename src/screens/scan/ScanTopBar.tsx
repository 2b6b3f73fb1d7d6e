import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Rotation } from '../../services/camera';
import { CameraButton } from './CameraButton';

interface Props {
  /** Null while the allowance has never been loaded. */
  status: string | null;
  exitAction: 'close' | 'back';
  onExit: () => void;
  rotation?: Rotation;
  trailing?: ReactNode;
}

export function ScanTopBar({
  status,
  exitAction,
  onExit,
  rotation,
  trailing,
}: Props) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top }}>
      <View className="flex-row items-center justify-between gap-2 px-4 pt-3">
        <CameraButton
          accessibilityLabel={t(`common.${exitAction}`)}
          rotation={rotation}
          onPress={onExit}
        >
          <Icon
            name={exitAction === 'close' ? 'close' : 'arrow-back'}
            color="on-brand"
          />
        </CameraButton>
        {status !== null && (
          <View className="shrink rounded-chip bg-camera-control px-3.5 py-1.5">
            <Text
              variant="smallMedium"
              color="on-brand"
              isNumeric
              className="text-center"
            >
              {status}
            </Text>
          </View>
        )}
        <View className="w-11">{trailing}</View>
      </View>
    </View>
  );
}
