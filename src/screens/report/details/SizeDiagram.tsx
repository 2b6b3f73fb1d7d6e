import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { BrandGradient } from '../../../components/BrandGradient';
import { Rosette } from '../../../components/Rosette';
import { Text } from '../../../components/Text';
import { useCachedImage } from '../../../hooks/useCachedImage';
import { CARD_INSET, useLayoutWidth } from '../../../hooks/useLayoutWidth';
import type { Schemas } from '../../../types';
import { transposeSize, type Size } from '../../../utils/geometry';

/** ISO/IEC 7810 ID-1. */
const BANK_CARD_MM = { width: 85.6, height: 53.98 };
const MAX_HEIGHT = 170;
const LABEL_TO_CARD_WIDTH_RATIO = 0.12;
const GAP = 12;
const PADDING = 12;

/** Returns the sizes of the note and a bank card, side by side in `width` at one scale. */
export function scaleToBankCard(noteMm: Size, width: number) {
  const pointsPerMm = Math.min(
    (width - GAP) / (noteMm.width + BANK_CARD_MM.width),
    MAX_HEIGHT / Math.max(noteMm.height, BANK_CARD_MM.height),
  );
  const scaleSize = (sizeMm: Size) => ({
    width: sizeMm.width * pointsPerMm,
    height: sizeMm.height * pointsPerMm,
  });
  return { noteSize: scaleSize(noteMm), cardSize: scaleSize(BANK_CARD_MM) };
}

interface Props {
  sizeMm: Schemas['Size'];
  /** A photo cropped to the note, which also gives its orientation. */
  image: Schemas['Image'] | undefined;
}

export function SizeDiagram({ sizeMm, image }: Props) {
  const { t } = useTranslation();
  const [width, onLayout] = useLayoutWidth(CARD_INSET);
  const photo = useCachedImage(image?.key);
  const horizontalMm = { width: sizeMm.w, height: sizeMm.h };
  const isVertical = image !== undefined && image.height > image.width;
  const { noteSize, cardSize } = scaleToBankCard(
    isVertical ? transposeSize(horizontalMm) : horizontalMm,
    width - 2 * PADDING,
  );
  const labelSize = LABEL_TO_CARD_WIDTH_RATIO * cardSize.width;
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      className="flex-row items-end justify-center overflow-hidden rounded-lg bg-inset"
      style={styles.container}
    >
      <View
        className="items-center justify-center overflow-hidden rounded-sm border border-outline bg-card"
        style={noteSize}
      >
        {photo.status === 'loaded' ? (
          <Image
            source={{ uri: photo.uri }}
            resizeMode="stretch"
            style={styles.photo}
          />
        ) : (
          <Rosette size={0.7 * Math.min(noteSize.width, noteSize.height)} />
        )}
      </View>
      <View className="overflow-hidden rounded-md" style={cardSize}>
        <BrandGradient />
        <View className="absolute left-[10%] top-[26%] h-[22%] w-[17%] rounded-sm bg-gold" />
        <Text
          variant="captionMedium"
          color="on-brand"
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize: labelSize, lineHeight: 1.3 * labelSize }}
          className="absolute bottom-[8%] left-[10%]"
        >
          {t('report.production.bankCard')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GAP, padding: PADDING },
  photo: { width: '100%', height: '100%' },
});
