import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { fonts, useTheme } from '../theme';
import { createRosettePath } from '../utils/rosettePath';

export const NOTE_ARTWORK_ASPECT_RATIO = 340 / 238;

const WIDTH = 280;
const HEIGHT = 128;
const MEDALLION_SIZE = 92;
const SEAL_SIZE = 44;
const MEDALLION_PATH = createRosettePath(MEDALLION_SIZE);
const SEAL_PATH = createRosettePath(SEAL_SIZE);
const WAVE_COUNT = 27;
const WAVE_PATH = Array.from(
  { length: WAVE_COUNT },
  (_, index) => `M12 ${13 + index * 3.9}q8 -4 16 0${'t16 0'.repeat(15)}`,
).join('');

interface NoteProps {
  paper: string;
  ink: string;
  numeral: string;
  words: string;
  serial: string;
  transform: string;
}

function FictionalNote({
  paper,
  ink,
  numeral,
  words,
  serial,
  transform,
}: NoteProps) {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        x={-2}
        y={4}
        width={WIDTH + 4}
        height={HEIGHT + 5}
        rx={10}
        fill={colors.backdrop}
        opacity={0.12}
      />
      <Rect
        y={2}
        width={WIDTH}
        height={HEIGHT + 2}
        rx={7}
        fill={colors.backdrop}
        opacity={0.18}
      />
      <Rect width={WIDTH} height={HEIGHT} rx={5} fill={paper} />
      <G fill="none" stroke={ink}>
        <Path d={WAVE_PATH} strokeWidth={0.4} opacity={0.28} />
        <Rect
          x={6}
          y={6}
          width={WIDTH - 12}
          height={HEIGHT - 12}
          rx={2}
          strokeWidth={3}
          strokeDasharray="1 1"
        />
        <Rect
          x={10}
          y={10}
          width={WIDTH - 20}
          height={HEIGHT - 20}
          strokeWidth={0.7}
        />
        <Circle cx={66} cy={64} r={47} fill={paper} strokeWidth={0.8} />
        <Path
          d={MEDALLION_PATH}
          transform="translate(20 18)"
          strokeWidth={0.45}
        />
        <Path d={SEAL_PATH} transform="translate(218 68)" strokeWidth={0.5} />
      </G>
      <Rect
        x={119}
        width={5}
        height={HEIGHT}
        fill={colors.gold}
        opacity={0.55}
      />
      <G fill={ink}>
        <SvgText
          x={133}
          y={29}
          fontFamily={fonts.display}
          fontSize={11}
          letterSpacing={1.2}
        >
          BANK OF ROSETTE
        </SvgText>
        <SvgText x={132} y={75} fontFamily={fonts.display} fontSize={44}>
          {numeral}
        </SvgText>
        <SvgText
          x={133}
          y={90}
          fontFamily={fonts.semibold}
          fontSize={8}
          letterSpacing={1.4}
        >
          {words}
        </SvgText>
        <SvgText x={133} y={108} fontFamily={fonts.mono} fontSize={10}>
          {serial}
        </SvgText>
      </G>
    </G>
  );
}

/** Two fanned, fictional banknotes. Their inscriptions are artwork and are not translated. */
export function NoteArtwork({ width }: { width: number }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={width}
      height={width / NOTE_ARTWORK_ASPECT_RATIO}
      viewBox="0 0 340 238"
    >
      <FictionalNote
        paper={colors['note-amber-paper']}
        ink={colors['note-amber-ink']}
        numeral="50"
        words="FIFTY"
        serial="RS 2718281"
        transform="translate(8 54) rotate(-9)"
      />
      <FictionalNote
        paper={colors['note-green-paper']}
        ink={colors['note-green-ink']}
        numeral="100"
        words="ONE HUNDRED"
        serial="RS 1618033"
        transform="translate(48 78) rotate(4)"
      />
    </Svg>
  );
}
