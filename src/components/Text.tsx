import { Text as NativeText, type TextProps } from 'react-native';

import { useTheme, type ColorName } from '../theme';

const VARIANT_CLASSES = {
  hero: 'font-display text-4xl',
  display: 'font-display text-3xl',
  title: 'font-display text-2xl',
  subtitle: 'font-display text-xl',
  heading: 'font-semibold text-lg',
  strong: 'font-semibold text-base',
  body: 'font-regular text-base',
  label: 'font-semibold text-sm',
  smallMedium: 'font-medium text-sm',
  small: 'font-regular text-sm',
  captionMedium: 'font-medium text-xs',
  caption: 'font-regular text-xs',
  serial: 'font-mono text-xl',
};

const MAX_FONT_SCALE = 1.6;

interface Props extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  /** Uses tabular figures, for amounts and counts. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  isNumeric = false,
  className = '',
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[
        { color: colors[color] },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
