import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

import { useTheme } from '../theme';

/** Sets the status bar style while the enclosing screen has focus. */
export function FocusedStatusBar({ isOnDark = false }: { isOnDark?: boolean }) {
  const isFocused = useIsFocused();
  const { scheme } = useTheme();
  const isLight = isOnDark || scheme === 'dark';
  return isFocused ? (
    <StatusBar barStyle={isLight ? 'light-content' : 'dark-content'} />
  ) : null;
}
