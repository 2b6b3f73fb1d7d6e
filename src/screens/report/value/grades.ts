import { i18n } from '../../../i18n';
import type { Schemas } from '../../../types';

export type Grade = Schemas['Grade'];

/** The IBNS scale, from worst to best. */
export const GRADES: Grade[] = ['G', 'VG', 'F', 'VF', 'XF', 'AU', 'UNC'];

/** "Very Fine" or "Fine to Very Fine". */
export function formatGradeRange({ low, high }: Schemas['GradeRange']): string {
  const [lowName, highName] = [low, high].map(grade =>
    i18n.t(`report.grades.${grade}`),
  );
  return low === high
    ? lowName
    : i18n.t('report.value.gradeRange', { low: lowName, high: highName });
}
