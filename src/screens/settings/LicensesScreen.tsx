import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import licenses from '../../assets/licenses.json';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

export function LicensesScreen() {
  const { t } = useTranslation();
  const [openEntry, setOpenEntry] = useState<(typeof licenses)[number] | null>(
    null,
  );
  return (
    <Screen title={t('settings.licenses.title')}>
      <ScrollContent>
        <Text variant="small" color="secondary" className="px-1">
          {t('settings.licenses.introduction')}
        </Text>
        <ListCard>
          {licenses.map(entry => (
            <ListRow
              key={entry.name}
              label={entry.name}
              description={entry.license}
              onPress={() => setOpenEntry(entry)}
            />
          ))}
        </ListCard>
      </ScrollContent>
      {openEntry && (
        <Sheet
          isVisible
          title={openEntry.name}
          onClose={() => setOpenEntry(null)}
        >
          <Text variant="small" color="secondary">
            {openEntry.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
