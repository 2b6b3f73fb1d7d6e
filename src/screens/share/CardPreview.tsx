import {
  Canvas,
  Group,
  Picture,
  type SkPicture,
} from '@shopify/react-native-skia';
import { useWindowDimensions, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { fitSize } from '../../utils/geometry';
import { CARD_SIZE } from './drawCard';

/** The share of the window's height that leaves the switch in view. */
const MAX_HEIGHT_FRACTION = 0.54;

interface Props {
  /** Null shows a skeleton. */
  picture: SkPicture | null;
  description: string;
}

export function CardPreview({ picture, description }: Props) {
  const [width, onLayout] = useLayoutWidth(24);
  const size = fitSize(CARD_SIZE.width / CARD_SIZE.height, {
    width,
    height: useWindowDimensions().height * MAX_HEIGHT_FRACTION,
  });
  return (
    <View onLayout={onLayout} className="items-center">
      {picture ? (
        <View
          accessible
          role="img"
          aria-label={description}
          className="overflow-hidden rounded-2xl"
        >
          <Canvas style={size}>
            <Group transform={[{ scale: size.width / CARD_SIZE.width }]}>
              <Picture picture={picture} />
            </Group>
          </Canvas>
        </View>
      ) : (
        <SkeletonGroup>
          <View style={size}>
            <Skeleton className="flex-1" />
          </View>
        </SkeletonGroup>
      )}
    </View>
  );
}
