import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Note } from '../../../types';
import { listTraits } from '../noteFacts';
import { ExplainedChips } from './ExplainedChips';

const TRAIT_ICONS: Record<ReturnType<typeof listTraits>[number], IconName> = {
  star: 'star',
  replacement: 'autorenew',
  specimen: 'approval',
  mismatched_serials: 'report',
  miscut: 'report',
  inverted_overprint: 'report',
  other: 'report',
  low: 'auto-awesome',
  solid: 'auto-awesome',
  radar: 'auto-awesome',
  repeater: 'auto-awesome',
  ladder: 'auto-awesome',
  binary: 'auto-awesome',
};

export function TraitsCard({ note }: { note: Note }) {
  const { t } = useTranslation();
  const items = listTraits(note).map(trait => ({
    id: trait,
    icon: TRAIT_ICONS[trait],
    name: t(`report.traits.${trait}.name`),
    description: t(`report.traits.${trait}.description`),
  }));
  // Stars and replacements show only in the serial, so their absence is unknown without one.
  if (items.length === 0 && note.serial === null) {
    return null;
  }
  return (
    <Card title={t('report.traits.title')}>
      {items.length > 0 && <ExplainedChips tone="warning" items={items} />}
      <Text variant="small" color="secondary">
        {t(items.length > 0 ? 'report.traits.hint' : 'report.traits.none')}
      </Text>
    </Card>
  );
}
