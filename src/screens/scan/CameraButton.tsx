import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../../components/Text';
import type { Rotation } from '../../services/camera';
import { useAnimatedNumber } from './useAnimatedNumber';

interface Props extends PropsWithChildren {
  accessibilityLabel: string;
  onPress: () => void;
  caption?: string;
  rotation?: Rotation;
  isHighlighted?: boolean;
  isDisabled?: boolean;
}

/** A round control over the preview. It stays upright by rotating with the guide frame. */
export function CameraButton({
  accessibilityLabel,
  onPress,
  caption,
  rotation = 0,
  isHighlighted = false,
  isDisabled = false,
  children,
}: Props) {
  const degrees = useAnimatedNumber(rotation);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.value}deg` }],
  }));
  const backgroundClass = isHighlighted ? 'bg-gold' : 'bg-camera-control';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`active:opacity-60 ${
        isDisabled ? 'opacity-40' : 'opacity-100'
      }`}
    >
      <Animated.View style={rotationStyle}>
        <View className="items-center gap-1">
          <View
            className={`h-11 w-11 items-center justify-center rounded-full ${backgroundClass}`}
          >
            {children}
          </View>
          {caption !== undefined && (
            <Text variant="captionMedium" color="on-brand">
              {caption}
            </Text>
          )}
        </View>
      </Animated.View>
    </Pressable>
  );
}
