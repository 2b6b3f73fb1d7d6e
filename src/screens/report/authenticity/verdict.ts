import type { ColorName } from '../../../theme';
import type { Schemas } from '../../../types';

type Authenticity = Schemas['Authenticity'];

/** Green is reserved for a score that the owner's checks have raised. */
const VERDICT_COLORS = {
  replica: 'error',
  suspicious: 'error',
  discrepancy: 'warning',
  inconclusive: 'primary',
  consistent: 'primary',
  partly_checked: 'success',
  checked_by_hand: 'success',
  unscored: 'secondary',
} as const satisfies Record<string, ColorName>;

function getVerdictName({
  score,
  verdict,
  photoChecks,
  checklist,
}: Authenticity): keyof typeof VERDICT_COLORS {
  if (score === null) {
    return 'unscored';
  }
  if (
    verdict === 'checked_by_hand' &&
    checklist.some(({ isSeen }) => isSeen === null)
  ) {
    return 'partly_checked';
  }
  const hasDiscrepancy =
    photoChecks.some(({ outcome }) => outcome === 'failed') ||
    checklist.some(({ isSeen }) => isSeen === false);
  return verdict === 'inconclusive' && hasDiscrepancy ? 'discrepancy' : verdict;
}

/** `name` is a key of `report.authenticity.verdicts`. */
export function getVerdict(authenticity: Authenticity) {
  const name = getVerdictName(authenticity);
  return { name, color: VERDICT_COLORS[name] };
}
