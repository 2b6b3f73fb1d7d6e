import { i18n } from '../../i18n';
import type { Entitlement } from '../../types';
import { formatDate } from '../../utils/dates';

/** Describes when the plan ends or renews. Null for a user who never had one. */
export function describePlanStatus({
  status,
  willRenew,
  expiresAt,
}: Entitlement): string | null {
  if (status === 'none' || expiresAt === null) {
    return null;
  }
  const activeKey = willRenew ? 'renewing' : 'ending';
  return i18n.t(
    `settings.plan.status.${status === 'active' ? activeKey : status}`,
    { date: formatDate(expiresAt) },
  );
}
