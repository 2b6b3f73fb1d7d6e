import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoteImage } from '../../../components/NoteImage';
import { CARD_INSET, useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { fitSize } from '../../../utils/geometry';
import { getAspectRatio, isRectified, type NoteSide } from '../noteFacts';
import { PIN_SIZE, placePins, type ChecklistItem } from './checklistItems';
import { Pin } from './Pin';

const MAX_PHOTO_HEIGHT = 260;

function listPins(items: ChecklistItem[], side: NoteSide) {
  return items.flatMap(item =>
    item.side === side.side && item.position
      ? { item, position: item.position }
      : [],
  );
}

interface Props {
  items: ChecklistItem[];
  sides: NoteSide[];
}

/** Each photographed side on which one of `items` has a position, with its pins. */
export function PinnedPhotos({ items, sides }: Props) {
  const { t } = useTranslation();
  const [width, onLayout] = useLayoutWidth(CARD_INSET);
  const photos = sides
    .filter(isRectified)
    .map(side => ({ side, pins: listPins(items, side) }))
    .filter(({ pins }) => pins.length > 0);
  if (photos.length === 0) {
    return null;
  }
  return (
    <View
      onLayout={onLayout}
      className="flex-row flex-wrap justify-center gap-2"
    >
      {photos.map(({ side, pins }) => {
        const size = fitSize(getAspectRatio(side.image), {
          width,
          height: MAX_PHOTO_HEIGHT,
        });
        const centers = placePins(
          pins.map(pin => pin.position),
          size,
        );
        return (
          <View key={side.side} testID={`pins-${side.side}`}>
            <NoteImage
              imageKey={side.image.key}
              accessibilityLabel={t(`report.photos.${side.side}.description`)}
              className="rounded-lg"
              style={size}
            />
            {pins.map(({ item }, index) => (
              <View
                key={item.id}
                aria-hidden
                className="absolute"
                style={{
                  left: centers[index].x - PIN_SIZE / 2,
                  top: centers[index].y - PIN_SIZE / 2,
                }}
              >
                <Pin item={item} />
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}
