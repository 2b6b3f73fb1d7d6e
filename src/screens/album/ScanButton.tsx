import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme';

export function ScanButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={t('album.scanNote')}
      onPress={() => onPress()}
      className="absolute bottom-4 right-4 min-h-14 flex-row items-center gap-2 rounded-full bg-accent pl-5 pr-6 active:bg-brand-deep"
      style={{ boxShadow: `0 4px 14px ${colors.shadow}` }}
    >
      <Icon name="photo-camera" color="on-brand" />
      <Text variant="strong" color="on-brand">
        {t('common.scan')}
      </Text>
    </Pressable>
  );
}
