import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '../../components/Screen';
import { TopicCard } from '../../components/TopicCard';

const TOPICS = [
  { key: 'photos', icon: 'photo-library' },
  { key: 'account', icon: 'key' },
  { key: 'phone', icon: 'smartphone' },
  { key: 'crashes', icon: 'bug-report' },
  { key: 'deletion', icon: 'delete' },
] as const;

export function StoredDataScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.storedData.title')}>
      <ScrollContent>
        {TOPICS.map(({ key, icon }) => (
          <TopicCard
            key={key}
            icon={icon}
            title={t(`settings.storedData.${key}.title`)}
            message={t(`settings.storedData.${key}.message`)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
