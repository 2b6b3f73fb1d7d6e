import RNFS from 'react-native-fs';

import { getFileName, type FilePath, type Files } from '../services/files';

const FILE_SCHEME = 'file://';
/** Maximum time without receiving data, not the duration of a download. */
const DOWNLOAD_READ_TIMEOUT_MS = 60_000;

function getAbsolutePath(path: FilePath): string {
  const root = path.startsWith('documents/')
    ? RNFS.DocumentDirectoryPath
    : RNFS.CachesDirectoryPath;
  return root + path.slice(path.indexOf('/'));
}

function getUri(path: FilePath): string {
  return FILE_SCHEME + getAbsolutePath(path);
}

async function remove(path: FilePath): Promise<void> {
  if (await RNFS.exists(getAbsolutePath(path))) {
    await RNFS.unlink(getAbsolutePath(path));
  }
}

/** Creates the parent directory, removes any existing file and returns the absolute path. */
async function prepareDestination(path: FilePath): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  await RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  await remove(path);
  return absolutePath;
}

/** Resolves to the HTTP status. */
function downloadToFile(
  fromUrl: string,
  headers: Record<string, string>,
  toFile: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    RNFS.downloadFile({
      fromUrl,
      toFile,
      headers,
      readTimeout: DOWNLOAD_READ_TIMEOUT_MS,
      // On iOS, the promise of an interrupted download that could be resumed never settles.
      resumable: () =>
        reject(new Error(`The download of ${fromUrl} was interrupted.`)),
    }).promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}

export const files: Files = {
  remove,
  exists: path => RNFS.exists(getAbsolutePath(path)),
  getUri: async path => getUri(path),
  readBase64: path => RNFS.readFile(getAbsolutePath(path), 'base64'),

  async writeBase64(path, base64) {
    await RNFS.writeFile(await prepareDestination(path), base64, 'base64');
  },

  async move(sourceUri, path) {
    const sourcePath = decodeURI(sourceUri.replace(FILE_SCHEME, ''));
    await RNFS.moveFile(sourcePath, await prepareDestination(path));
  },

  async download(url, headers, path) {
    // An interrupted download must not leave a truncated file at `path`.
    const partialPath: FilePath = `${path}.partial`;
    try {
      const toFile = await prepareDestination(partialPath);
      const statusCode = await downloadToFile(url, headers, toFile);
      if (statusCode === 200) {
        await RNFS.moveFile(toFile, await prepareDestination(path));
      }
      return statusCode;
    } finally {
      await remove(partialPath);
    }
  },

  createUploadPart: async (path, mimeType) => ({
    uri: getUri(path),
    name: getFileName(path),
    type: mimeType,
  }),

  async list(directory) {
    if (!(await RNFS.exists(getAbsolutePath(directory)))) {
      return [];
    }
    const items = await RNFS.readDir(getAbsolutePath(directory));
    return items
      .filter(item => item.isFile())
      .map(item => ({
        path: `${directory}/${item.name}`,
        sizeBytes: item.size,
        modifiedAtMs: item.mtime?.getTime() ?? 0,
      }));
  },
};
