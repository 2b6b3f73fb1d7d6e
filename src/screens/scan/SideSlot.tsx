import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { ScanPhoto } from '../../services/scans/scanPhoto';
import type { Side } from '../../utils/sides';
import { NOTE_ASPECT_RATIO } from './guideFrameGeometry';
import { ScanPhotoView } from './ScanPhotoView';

interface Props {
  side: Side;
  photo: ScanPhoto | null;
  isSelected: boolean;
  onSelect: () => void;
  onCapture: () => void;
  onRemove?: () => void;
}

/** The thumbnail of one side with its Retake action, or an empty slot that starts the capture. */
export function SideSlot({
  side,
  photo,
  isSelected,
  onSelect,
  onCapture,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const filledClasses = isSelected
    ? 'border-2 border-primary bg-inset'
    : 'border-2 border-transparent bg-inset';
  return (
    <View className="flex-1">
      <Pressable
        role="button"
        aria-label={t(
          photo ? `scan.sides.${side}.show` : `scan.sides.${side}.add`,
        )}
        onPress={photo ? onSelect : onCapture}
        style={styles.thumbnail}
        className={`items-center justify-center overflow-hidden rounded-button active:opacity-70 ${
          photo ? filledClasses : 'border border-dashed border-primary'
        }`}
      >
        {photo ? <ScanPhotoView photo={photo} /> : <Icon name="flip" />}
      </Pressable>
      {photo && onRemove && (
        <View className="absolute -right-3 -top-4 items-center justify-center">
          <View className="absolute h-7 w-7 rounded-full bg-card" />
          <IconButton
            icon="cancel"
            color="secondary"
            accessibilityLabel={t('scan.removeBack')}
            onPress={onRemove}
          />
        </View>
      )}
      <View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-1 px-0.5">
        {photo && <Icon name="check-circle" size={16} color="success" />}
        <Text variant="small" color="secondary" className="grow">
          {t(`scan.sides.${side}.name`)}
        </Text>
        {photo && (
          <Pressable
            role="button"
            aria-label={t(`scan.sides.${side}.retake`)}
            onPress={onCapture}
            className="min-h-11 justify-center active:opacity-60"
          >
            <Text variant="label" color="primary">
              {t('scan.retake')}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: NOTE_ASPECT_RATIO },
});
