import Share from 'react-native-share';

import type { ShareSheet } from '../services/device';
import { files } from './files';

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType, title }) {
    const url = await files.getUri(path);
    await Share.open({ url, type: mimeType, title, failOnCancel: false });
  },
};
