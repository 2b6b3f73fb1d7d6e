import { SIDES } from '../../utils/sides';
import type { Services } from '..';
import type { Schemas } from '../../types';
import { toApiError } from '../apiError';
import type { PendingScan, ScanState } from './pendingScan';
import { getPhotoPath } from './scanPhoto';

/** Two 4 MB photos take this long at about 0.5 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

export type ServerScan = Schemas['Scan'];
export type ScanRequests = ReturnType<typeof createScanRequests>;

interface SendOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export function toScanState({
  status,
  noteId,
  errorCode,
}: ServerScan): ScanState {
  if (noteId !== null) {
    return { status: 'done', noteId };
  }
  return status === 'failed'
    ? { status: 'failed', errorCode: errorCode ?? 'analysis_error' }
    : { status: 'analyzing' };
}

export function createScanRequests({
  http,
  files,
}: Pick<Services, 'http' | 'files'>) {
  async function createForm(scan: PendingScan): Promise<FormData> {
    const form = new FormData();
    if (scan.noteId === null) {
      form.append('id', scan.id);
    }
    for (const side of SIDES) {
      const photo = scan[side];
      if (photo) {
        form.append(
          side,
          (await files.createUploadPart(
            getPhotoPath(photo),
            'image/jpeg',
          )) as Blob,
        );
      }
      if (photo?.guideFrame) {
        const { x, y, w, h } = photo.guideFrame;
        form.append(`${side}GuideFrame`, [x, y, w, h].join(','));
      }
    }
    return form;
  }

  async function upload(
    scan: PendingScan,
    { signal, onProgress }: SendOptions,
  ): Promise<ServerScan> {
    const url = scan.noteId === null ? '/scans' : `/notes/${scan.noteId}/back`;
    const { data } = await http.post<ServerScan>(url, await createForm(scan), {
      // Without this header, axios labels the body as URL-encoded on Android and the request fails.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return data;
  }

  async function retry(
    scan: PendingScan,
    options: SendOptions,
  ): Promise<ServerScan> {
    try {
      return (
        await http.post<ServerScan>(`/scans/${scan.id}/retry`, undefined, {
          signal: options.signal,
        })
      ).data;
    } catch (error) {
      // The server deletes a failed scan after a week.
      if (toApiError(error).code === 'not_found') {
        return upload(scan, options);
      }
      throw error;
    }
  }

  return {
    send: (scan: PendingScan, options: SendOptions) =>
      scan.isRetry ? retry(scan, options) : upload(scan, options),
    fetch: async (id: string) =>
      (await http.get<ServerScan>(`/scans/${id}`)).data,
    discard: (id: string) => http.delete(`/scans/${id}`),
  };
}
