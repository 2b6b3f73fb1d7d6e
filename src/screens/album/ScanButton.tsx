import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../theme';

export function ScanButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <Pressable
      role="button"
      aria-label={t('album.scanNote')}
      onPress={() => onPress()}
      className="absolute bottom-4 right-4 min-h-14 flex-row items-center gap-2 rounded-full bg-accent px-4 active:bg-brand-deep"
      style={{ boxShadow: `0 4px 14px ${colors.shadow}` }}
    >
      <Icon name="photo-camera" color="on-brand" />
      {!isNarrow && (
        <Text variant="strong" color="on-brand" className="pr-2">
          {t('common.scan')}
        </Text>
      )}
    </Pressable>
  );
}
