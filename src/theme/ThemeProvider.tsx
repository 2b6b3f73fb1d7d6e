import { colorScheme, vars } from 'nativewind';
import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
} from 'react';
import { useColorScheme, View } from 'react-native';

import { palettes, type ColorScheme, type Palette } from './tokens';

const SchemeContext = createContext<ColorScheme>('light');

function createColorVariables(palette: Palette) {
  const entries = Object.entries(palette);
  return vars(
    Object.fromEntries(entries.map(([name, color]) => [`--${name}`, color])),
  );
}

const colorVariables = {
  light: createColorVariables(palettes.light),
  dark: createColorVariables(palettes.dark),
};

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: palettes[scheme] };
}

/** Defines the variables behind the color classes. Each Modal root needs one. */
export function ThemeScope({ children }: PropsWithChildren) {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={colorVariables[scheme]}>
      {children}
    </View>
  );
}

interface Props extends PropsWithChildren {
  appearance: ColorScheme | 'system';
}

export function ThemeProvider({ appearance, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // Applies the override to native views such as the keyboard and share sheet.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <SchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      <ThemeScope>{children}</ThemeScope>
    </SchemeContext>
  );
}
