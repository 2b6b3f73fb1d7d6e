import dayjs from 'dayjs';

import { USER_CACHE_DIRECTORY, type FilePath } from '../services/files';
import type { AppThunk } from './thunk';

const EXPORT_DIRECTORY = `${USER_CACHE_DIRECTORY}/export`;
const MIME_TYPES = { csv: 'text/csv', zip: 'application/zip' };

export type ExportFormat = keyof typeof MIME_TYPES;

export function exportCollection(
  format: ExportFormat,
  title: string,
): AppThunk {
  return async (_, __, { download, files, shareSheet }) => {
    // On Android the receiving app reads the file after the sheet closes, so each export removes the previous one.
    const directory: FilePath = `${EXPORT_DIRECTORY}/${format}`;
    await files.remove(directory);
    const path: FilePath = `${directory}/rosette-${dayjs().format(
      'YYYY-MM-DD',
    )}.${format}`;
    await download(`/album/export.${format}`, path);
    await shareSheet.shareFile({ path, mimeType: MIME_TYPES[format], title });
  };
}
