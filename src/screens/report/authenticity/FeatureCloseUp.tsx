import { StyleSheet, View } from 'react-native';

import { NoteImage } from '../../../components/NoteImage';
import { clamp, coverView, type Point } from '../../../utils/geometry';
import type { Schemas } from '../../../types';

const SIZE = 56;
/** The close-up spans this fraction of the note's short edge. */
const SHORT_EDGE_FRACTION = 0.42;

interface Props {
  image: Schemas['Image'];
  /** In fractions of `image`. */
  position: Point;
}

/** A round detail of the user's photo around a feature. */
export function FeatureCloseUp({ image, position }: Props) {
  const shortEdge = SIZE / SHORT_EDGE_FRACTION;
  const { width, height } = coverView(image, {
    width: shortEdge,
    height: shortEdge,
  });
  const left = clamp(SIZE / 2 - position.x * width, SIZE - width, 0);
  const top = clamp(SIZE / 2 - position.y * height, SIZE - height, 0);
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full"
      style={styles.frame}
    >
      <NoteImage
        imageKey={image.key}
        className="absolute"
        style={{ left, top, width, height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: SIZE, height: SIZE } });
