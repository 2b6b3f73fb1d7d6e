import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BrandGradient } from '../../../components/BrandGradient';
import { NoteImage } from '../../../components/NoteImage';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { palettes } from '../../../theme';
import type { Note } from '../../../types';
import { fitSize, type Region, type Size } from '../../../utils/geometry';
import { getAspectRatio, getMissingSide, type NoteSide } from '../noteFacts';
import { useAddMissingSide } from '../useAddMissingSide';
import { PhotoPill } from './PhotoPill';

const MAX_PHOTO_HEIGHT = 300;
const PAGE_PADDING = 16;
const HIGHLIGHT_PADDING = 2;

function SerialHighlight({ box, size }: { box: Region; size: Size }) {
  return (
    <View
      testID="serial-highlight"
      className="absolute rounded border-2 border-gold bg-highlight"
      style={{
        left: box.x * size.width - HIGHLIGHT_PADDING,
        top: box.y * size.height - HIGHLIGHT_PADDING,
        width: box.w * size.width + 2 * HIGHLIGHT_PADDING,
        height: box.h * size.height + 2 * HIGHLIGHT_PADDING,
      }}
    />
  );
}

interface PageProps {
  side: NoteSide;
  width: number;
  onPress: () => void;
}

function GalleryPage({ side, width, onPress }: PageProps) {
  const { t } = useTranslation();
  const size = fitSize(getAspectRatio(side.image), {
    width: width - 2 * PAGE_PADDING,
    height: MAX_PHOTO_HEIGHT,
  });
  return (
    <View className="items-center justify-center pb-4 pt-1" style={{ width }}>
      <Pressable
        role="button"
        aria-label={t(`report.photos.${side.side}.enlarge`)}
        onPress={() => onPress()}
        className="active:opacity-90"
      >
        <View className="rounded-md" style={styles.shadow}>
          <NoteImage
            imageKey={side.image.key}
            className="rounded-md"
            style={size}
          />
          {side.serialBoxes.map((box, index) => (
            <SerialHighlight key={index} box={box} size={size} />
          ))}
        </View>
      </Pressable>
    </View>
  );
}

/** The note's sides as swipeable pages, with the serial highlighted. */
export function NoteGallery({ note }: { note: Note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addMissingSide = useAddMissingSide(note);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [width, onLayout] = useLayoutWidth(0);
  const [pageIndex, setPageIndex] = useState(0);
  const missingSide = getMissingSide(note);
  const noteId = note.id;
  return (
    <View onLayout={onLayout} className="bg-accent">
      <BrandGradient isVertical from="accent" to="brand-deep" />
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {note.sides.map(side => (
          <GalleryPage
            key={side.side}
            side={side}
            width={width}
            onPress={() =>
              navigation.navigate('PhotoViewer', { noteId, side: side.side })
            }
          />
        ))}
      </ScrollView>
      <View className="-mt-2.5 flex-row justify-center gap-2 pb-1">
        {note.sides.map(({ side }, index) => (
          <PhotoPill
            key={side}
            label={t(`report.photos.${side}.name`)}
            accessibilityLabel={t(`report.photos.${side}.show`)}
            isSelected={index === pageIndex}
            onPress={() =>
              scrollRef.current?.scrollTo({
                x: index * width,
                animated: !isMotionReduced,
              })
            }
          />
        ))}
        {missingSide && (
          <PhotoPill
            icon="add-a-photo"
            label={t(`report.photos.${missingSide}.add`)}
            onPress={() => addMissingSide(missingSide)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: `0 4px 12px ${palettes.light.shadow}` },
});
