import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import {
  METHOD_ICONS,
  type ChecklistItem,
} from '../authenticity/checklistItems';
import { PinnedPhotos } from '../authenticity/PinnedPhotos';
import type { NoteSide } from '../noteFacts';

interface Props {
  item: ChecklistItem;
  sides: NoteSide[];
}

/** Where one security feature is on the user's note, and how to check it. */
export function FeatureGuide({ item, sides }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="label">
        {t('report.production.howToCheck')}
      </Text>
      <Notice icon={METHOD_ICONS[item.method]} message={item.check} />
      <PinnedPhotos items={[item]} sides={sides} />
    </>
  );
}
