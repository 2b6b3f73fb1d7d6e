import { Image, StyleSheet, View, type ViewProps } from 'react-native';

import { useCachedImage } from '../hooks/useCachedImage';
import { Rosette } from './Rosette';

interface Props extends Pick<ViewProps, 'className' | 'style'> {
  /** The `key` of an Image from the API. */
  imageKey: string | null | undefined;
  /** Omit for a thumbnail beside the note's name. */
  accessibilityLabel?: string;
}

/** A note's photo, uncropped, in a box sized by `className` or `style`. */
export function NoteImage({
  imageKey,
  accessibilityLabel,
  className = '',
  style,
}: Props) {
  const image = useCachedImage(imageKey);
  const backgroundClass =
    image.status === 'loaded' ? 'bg-transparent' : 'bg-inset';
  return (
    <View
      className={`items-center justify-center overflow-hidden ${backgroundClass} ${className}`}
      style={style}
    >
      {image.status === 'loaded' && (
        <Image
          source={{ uri: image.uri }}
          resizeMode="contain"
          accessible={accessibilityLabel !== undefined}
          aria-label={accessibilityLabel}
          style={styles.image}
        />
      )}
      {image.status === 'failed' && <Rosette size={32} color="outline" />}
    </View>
  );
}

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
