import { z } from 'zod';

import { scanPhotoSchema } from './scanPhoto';

/** The last two arise on the phone; the others come from the analysis. */
const FAILURE_CODES = [
  'not_banknote',
  'unreadable_photo',
  'unidentified',
  'analysis_error',
  'upload_failed',
  'photo_rejected',
] as const;

export type FailureCode = (typeof FAILURE_CODES)[number];

const scanStateSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('queued'),
    failureCount: z.number(),
    notBeforeMs: z.number(),
  }),
  z.object({ status: z.literal('awaitingQuota'), notBeforeMs: z.number() }),
  z.object({ status: z.literal('uploading'), progress: z.number() }),
  z.object({ status: z.literal('analyzing') }),
  z.object({ status: z.literal('failed'), errorCode: z.enum(FAILURE_CODES) }),
  z.object({ status: z.literal('done'), noteId: z.string() }),
]);

export const pendingScanSchema = z.object({
  /** Generated on the phone. The server treats it as an idempotency key. */
  id: z.string(),
  createdAt: z.string(),
  front: scanPhotoSchema.nullable(),
  back: scanPhotoSchema.nullable(),
  /** The note that `back` is added to, or null for a new scan. */
  noteId: z.string().nullable(),
  /** Whether an earlier analysis failed, so the server has the photos and needs only a retry request. */
  isRetry: z.boolean(),
  state: scanStateSchema,
});

export type ScanState = z.infer<typeof scanStateSchema>;

/** A scan from its submission until its report is opened or its failure is discarded. */
export type PendingScan = z.infer<typeof pendingScanSchema>;

export const QUEUED: ScanState = {
  status: 'queued',
  failureCount: 0,
  notBeforeMs: 0,
};

/** Whether the scan will be uploaded without any action of the user. */
export function isAwaitingUpload({ state }: PendingScan): boolean {
  return (
    state.status === 'queued' ||
    state.status === 'awaitingQuota' ||
    state.status === 'uploading'
  );
}

function hasUploadFailed({ state }: PendingScan): boolean {
  return (
    state.status === 'failed' &&
    (state.errorCode === 'upload_failed' ||
      state.errorCode === 'photo_rejected')
  );
}

export function hasAnalysisFailed(scan: PendingScan): boolean {
  return scan.state.status === 'failed' && !hasUploadFailed(scan);
}

/** Whether the only copy of the scan's photos is on this phone. */
export function isUnsent(scan: PendingScan): boolean {
  return isAwaitingUpload(scan) || hasUploadFailed(scan);
}
