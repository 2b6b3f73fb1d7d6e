import { useState } from 'react';
import { View } from 'react-native';

import {
  NOTE_ARTWORK_ASPECT_RATIO,
  NoteArtwork,
} from '../../components/NoteArtwork';

const MIN_HEIGHT = 100;

/** Takes the height that the rest of the Paywall leaves, and is empty if that is too little. */
export function HeroArtwork() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const width = Math.min(size.width, size.height * NOTE_ARTWORK_ASPECT_RATIO);
  return (
    <View
      className="pointer-events-none mx-8 -mt-6 min-h-6 grow"
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {size.height >= MIN_HEIGHT && (
        <View className="absolute inset-0 items-center justify-center">
          <NoteArtwork width={width} />
        </View>
      )}
    </View>
  );
}
