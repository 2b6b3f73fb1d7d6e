/**
 * A path relative to the app's documents or cache directory. Persist these and
 * never a URI: iOS moves the app container on update.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

/** Both directories are removed at sign-out. */
export const USER_DOCUMENTS_DIRECTORY = 'documents/user';
export const USER_CACHE_DIRECTORY = 'cache/user';

export interface FileEntry {
  path: FilePath;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** A multipart file part: a URI descriptor on a phone, a Blob in a browser. */
export type UploadPart = { uri: string; name: string; type: string } | Blob;

/** Methods that write a file create its parent directories. */
export interface Files {
  exists(path: FilePath): Promise<boolean>;
  /** Returns a URI that Image, Skia and the share sheet can load. */
  getUri(path: FilePath): Promise<string>;
  /** Moves the file at `sourceUri`, such as a camera output, to `path`. */
  move(sourceUri: string, path: FilePath): Promise<void>;
  readBase64(path: FilePath): Promise<string>;
  writeBase64(path: FilePath, base64: string): Promise<void>;
  /** Resolves to the HTTP status. `path` is written only for status 200. */
  download(
    url: string,
    headers: Record<string, string>,
    path: FilePath,
  ): Promise<number>;
  createUploadPart(path: FilePath, mimeType: string): Promise<UploadPart>;
  /** Lists the files in `directory`; a missing directory is empty. */
  list(directory: FilePath): Promise<FileEntry[]>;
  /** Removes a file or a directory tree; a missing path is not an error. */
  remove(path: FilePath): Promise<void>;
}

export function getFileName(path: FilePath): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
