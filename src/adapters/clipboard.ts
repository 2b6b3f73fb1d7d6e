import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../services/device';

export const clipboard: Clipboard = {
  setText: async text => NativeClipboard.setString(text),
};
