import type { ScanPhoto } from '../../services/scans/scanPhoto';
import type { Side } from '../../utils/sides';

/** The photos of a scan that has not been submitted. */
export interface ScanDraft {
  front: ScanPhoto | null;
  back: ScanPhoto | null;
  /** The side being captured or, during review, the side shown enlarged. */
  side: Side;
  step: 'capture' | 'review';
}

export type DraftAction =
  | { type: 'photosAdded'; photos: ScanPhoto[] }
  | { type: 'captureStarted'; side: Side }
  | { type: 'captureCanceled' }
  | { type: 'sideSelected'; side: Side }
  | { type: 'sidesSwapped' }
  | { type: 'backRemoved' };

export function createDraft(side: Side): ScanDraft {
  return { front: null, back: null, side, step: 'capture' };
}

export function hasPhoto(draft: ScanDraft): boolean {
  return draft.front !== null || draft.back !== null;
}

export function reduceDraft(draft: ScanDraft, action: DraftAction): ScanDraft {
  switch (action.type) {
    case 'photosAdded': {
      const [first, second] = action.photos;
      return first && second
        ? { front: first, back: second, side: 'front', step: 'review' }
        : { ...draft, [draft.side]: first, step: 'review' };
    }
    case 'captureStarted':
      return { ...draft, side: action.side, step: 'capture' };
    case 'captureCanceled':
      return {
        ...draft,
        side: draft[draft.side] ? draft.side : 'front',
        step: 'review',
      };
    case 'sideSelected':
      return { ...draft, side: action.side };
    case 'sidesSwapped':
      return { ...draft, front: draft.back, back: draft.front };
    case 'backRemoved':
      return { ...draft, back: null, side: 'front' };
  }
}
