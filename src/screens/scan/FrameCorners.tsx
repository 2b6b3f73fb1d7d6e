import { View } from 'react-native';

export const FRAME_RADIUS = 14;

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
];

/** Brackets on the four corners of the parent. */
export function FrameCorners({ isCaptured = false }: { isCaptured?: boolean }) {
  const colorClass = isCaptured ? 'border-camera-success' : 'border-on-brand';
  return (
    <View className="absolute -inset-0.5">
      {CORNER_CLASSES.map(classes => (
        <View
          key={classes}
          className={`absolute h-8 w-8 ${colorClass} ${classes}`}
        />
      ))}
    </View>
  );
}
