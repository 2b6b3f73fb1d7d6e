import Svg, { Circle, G } from 'react-native-svg';

const SIZE = 124;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 22;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 2.5;

interface Props {
  /** The fractions sum to 1. */
  slices: { color: string; fraction: number }[];
}

export function Donut({ slices }: Props) {
  const gapLength = slices.length > 1 ? GAP_LENGTH : 0;
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
        {slices.map(({ color, fraction }, index) => {
          const startFraction = slices
            .slice(0, index)
            .reduce((sum, slice) => sum + slice.fraction, 0);
          const arcLength = Math.max(fraction * CIRCUMFERENCE - gapLength, 0.5);
          return (
            <Circle
              key={color}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[arcLength, CIRCUMFERENCE]}
              transform={`rotate(${startFraction * 360} ${CENTER} ${CENTER})`}
            />
          );
        })}
      </G>
    </Svg>
  );
}
