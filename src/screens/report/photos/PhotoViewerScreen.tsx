import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useCachedImage } from '../../../hooks/useCachedImage';
import type { ScreenProps } from '../../../navigation/types';
import { useGetNoteQuery } from '../../../store/noteApi';
import { useTheme } from '../../../theme';
import type { Schemas } from '../../../types';
import { fitSize, transposeSize, type Size } from '../../../utils/geometry';
import { getAspectRatio, isRectified } from '../noteFacts';
import { PhotoPill } from './PhotoPill';
import { ZoomableView, type ZoomControls } from './ZoomableView';

const BUTTON_ZOOM_FACTOR = 2;

/** Returns the size of the photo before its rotation, and the size that it then occupies. */
function layOutPhoto(
  image: Schemas['Image'],
  viewport: Size,
  quarterTurns: number,
) {
  const orient = (size: Size) =>
    quarterTurns % 2 === 1 ? transposeSize(size) : size;
  const size = fitSize(getAspectRatio(image), orient(viewport));
  return { size, rotatedSize: orient(size) };
}

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const sides = useGetNoteQuery(route.params.noteId).data?.sides ?? [];
  const zoomRef = useRef<ZoomControls>(null);
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [isOriginal, setIsOriginal] = useState(false);
  const [quarterTurns, setQuarterTurns] = useState(0);
  const side = sides.find(({ side: name }) => name === route.params.side);
  const image = isOriginal ? side?.original : side?.image;
  const layout = image && layOutPhoto(image, viewport, quarterTurns);
  const file = useCachedImage(image?.key);

  return (
    <View
      className="flex-1 bg-backdrop"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <FocusedStatusBar isOnDark />
      <View className="min-h-14 flex-row items-center px-1.5">
        <IconButton
          icon="close"
          color="on-brand"
          accessibilityLabel={t('common.close')}
          className="mr-auto"
          onPress={navigation.goBack}
        />
        <IconButton
          icon="zoom-out"
          color="on-brand"
          accessibilityLabel={t('report.photos.zoomOut')}
          onPress={() => zoomRef.current?.multiplyScale(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="zoom-in"
          color="on-brand"
          accessibilityLabel={t('report.photos.zoomIn')}
          onPress={() => zoomRef.current?.multiplyScale(BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="rotate-90-degrees-cw"
          color="on-brand"
          accessibilityLabel={t('report.photos.rotate')}
          onPress={() => setQuarterTurns((quarterTurns + 1) % 4)}
        />
      </View>
      <View
        className="flex-1 justify-center"
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => setViewport({ width, height })}
      >
        {file.status === 'failed' && (
          <Text color="on-brand-muted" className="px-8 text-center">
            {t('report.photos.unavailable')}
          </Text>
        )}
        {file.status === 'loading' && (
          <ActivityIndicator color={colors['on-brand']} />
        )}
        {layout && file.status === 'loaded' && (
          <ZoomableView
            key={`${image.key}/${quarterTurns}`}
            ref={zoomRef}
            viewport={viewport}
            content={layout.rotatedSize}
          >
            <Image
              accessible
              source={{ uri: file.uri }}
              // By default Android decodes a local file at the view's size, which blurs when zoomed.
              resizeMethod="none"
              aria-label={t(`report.photos.${route.params.side}.description`)}
              style={[
                layout.size,
                { transform: [{ rotate: `${quarterTurns * 90}deg` }] },
              ]}
            />
          </ZoomableView>
        )}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-2 p-3">
        {sides.length > 1 &&
          sides.map(({ side: name }) => (
            <PhotoPill
              key={name}
              label={t(`report.photos.${name}.name`)}
              accessibilityLabel={t(`report.photos.${name}.show`)}
              isSelected={name === route.params.side}
              onPress={() => navigation.setParams({ side: name })}
            />
          ))}
        {side && isRectified(side) && (
          <PhotoPill
            icon="photo"
            label={t('report.photos.original')}
            isSelected={isOriginal}
            onPress={() => setIsOriginal(!isOriginal)}
          />
        )}
      </View>
    </View>
  );
}
