import { createStore, delMany, get, keys, set } from 'idb-keyval';

import {
  getFileName,
  type FilePath,
  type Files,
} from '../../src/services/files';

const database = createStore('rosette', 'files');
const objectUrls = new Map<FilePath, string>();

export async function readBlob(path: FilePath): Promise<File> {
  const file = await get<File>(path, database);
  if (!file) {
    throw new Error(`No file exists at path ${path}.`);
  }
  return file;
}

async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
  objectUrls.delete(path);
  const file = new File([await blob.arrayBuffer()], getFileName(path), {
    type: blob.type,
  });
  await set(path, file, database);
}

async function copyFromUri(uri: string, path: FilePath): Promise<void> {
  await writeBlob(path, await (await fetch(uri)).blob());
}

async function listDescendants(directory: FilePath): Promise<FilePath[]> {
  const paths = await keys<FilePath>(database);
  return paths.filter(path => path.startsWith(`${directory}/`));
}

/** A file system in IndexedDB, so files survive a page reload. */
export const files: Files = {
  exists: async path => (await get(path, database)) !== undefined,
  move: copyFromUri,
  writeBase64: (path, base64) =>
    copyFromUri(`data:application/octet-stream;base64,${base64}`, path),
  createUploadPart: async (path, type) =>
    new File([await readBlob(path)], getFileName(path), { type }),

  async getUri(path) {
    const url =
      objectUrls.get(path) ?? URL.createObjectURL(await readBlob(path));
    objectUrls.set(path, url);
    return url;
  },

  async readBase64(path) {
    const bytes = new Uint8Array(await (await readBlob(path)).arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },

  async download(url, headers, path) {
    const response = await fetch(url, { headers });
    if (response.status === 200) {
      await writeBlob(path, await response.blob());
    }
    return response.status;
  },

  async list(directory) {
    const paths = await listDescendants(directory);
    return Promise.all(
      paths.map(async path => {
        const file = await readBlob(path);
        return { path, sizeBytes: file.size, modifiedAtMs: file.lastModified };
      }),
    );
  },

  async remove(path) {
    await delMany([path, ...(await listDescendants(path))], database);
  },
};
