import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Rosette } from '../../components/Rosette';
import { Text } from '../../components/Text';
import type { CameraStatus } from './useCameraAccess';

type PromptStatus = Exclude<CameraStatus, 'granted' | 'checking'>;

const ICONS: Record<PromptStatus, IconName> = {
  undetermined: 'photo-camera',
  denied: 'no-photography',
  unavailable: 'photo-library',
  failed: 'sync-problem',
};

interface Props {
  status: PromptStatus;
  isBusy: boolean;
  onRequestAccess: () => void;
  onPickPhotos: () => void;
}

/** Replaces the preview when the camera cannot be used. The library is always offered. */
export function CameraPrompt({
  status,
  isBusy,
  onRequestAccess,
  onPickPhotos,
}: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View className="w-full max-w-[420px] items-center gap-2 self-center px-6 pb-10 pt-2">
        <View className="mb-3 items-center justify-center">
          <Rosette size={168} color="on-brand" opacity={0.4} />
          <View className="absolute h-[72px] w-[72px] items-center justify-center rounded-full bg-accent">
            <Icon name={ICONS[status]} size={34} color="on-brand" />
          </View>
        </View>
        <Text
          role="heading"
          variant="title"
          color="on-brand"
          className="text-center"
        >
          {t(`scan.camera.${status}.title`)}
        </Text>
        <Text color="on-brand-muted" className="text-center">
          {t(`scan.camera.${status}.message`)}
        </Text>
        <View className="mt-4 gap-1 self-stretch">
          {status !== 'unavailable' && (
            <Button
              label={t(`scan.camera.${status}.action`)}
              onPress={
                status === 'denied'
                  ? () => Linking.openSettings()
                  : onRequestAccess
              }
            />
          )}
          <Button
            label={t('scan.library')}
            icon="photo-library"
            variant={status === 'unavailable' ? 'primary' : 'inverseText'}
            isLoading={isBusy}
            onPress={onPickPhotos}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
