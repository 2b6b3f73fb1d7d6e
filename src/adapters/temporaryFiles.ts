import RNFS from 'react-native-fs';

import type { TemporaryFiles } from '../services/capture';

export const temporaryFiles: TemporaryFiles = {
  async remove(uri) {
    const path = decodeURI(uri.replace('file://', ''));
    // iOS reports a directory with or without its /private prefix, so the match is not anchored.
    const isTemporary = [
      RNFS.CachesDirectoryPath,
      RNFS.TemporaryDirectoryPath,
    ].some(directory => path.includes(directory.replace(/^\/private/, '')));
    if (isTemporary && (await RNFS.exists(path))) {
      await RNFS.unlink(path);
    }
  },

  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
};
