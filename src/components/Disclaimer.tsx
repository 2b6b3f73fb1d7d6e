import { useTranslation } from 'react-i18next';

import { Text } from './Text';

export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="secondary" className="px-4 py-1 text-center">
      {t('common.disclaimer')}
    </Text>
  );
}
