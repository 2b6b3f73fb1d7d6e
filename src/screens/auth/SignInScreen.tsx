import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient } from '../../components/BrandGradient';
import { Button } from '../../components/Button';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { NoteArtwork } from '../../components/NoteArtwork';
import { Notice } from '../../components/Notice';
import { Rosette } from '../../components/Rosette';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signIn } from '../../store/session';
import { selectHasSessionExpired } from '../../store/sessionSlice';

const MAX_ARTWORK_WIDTH = 380;

export function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const { run, isPending, errorMessage } = useAsyncAction(() =>
    dispatch(signIn()),
  );
  const artworkWidth = Math.min(width - 40, MAX_ARTWORK_WIDTH);

  return (
    <View className="flex-1 bg-brand-deep">
      <FocusedStatusBar isOnDark />
      <BrandGradient isVertical from="accent" to="brand-night" />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View
          className="grow overflow-hidden px-6"
          style={{ paddingTop: top, paddingBottom: bottom }}
        >
          <View className="grow items-center justify-center py-6">
            <Rosette
              size={artworkWidth * 1.7}
              color="on-brand"
              opacity={0.16}
              className="absolute"
            />
            <NoteArtwork width={artworkWidth} />
          </View>
          <Text
            role="heading"
            variant="hero"
            color="on-brand"
            className="text-center"
          >
            {t('common.appName')}
          </Text>
          <Text color="on-brand-muted" className="text-center">
            {t('auth.tagline')}
          </Text>
          <View className="gap-3.5 pb-6 pt-10">
            {errorMessage && <Notice tone="error" message={errorMessage} />}
            {hasSessionExpired && !errorMessage && (
              <Notice message={t('auth.sessionExpired')} />
            )}
            <Button
              variant="inverse"
              label={t(errorMessage ? 'common.retry' : 'auth.signIn')}
              isLoading={isPending}
              onPress={run}
            />
            <Text
              variant="caption"
              color="on-brand-muted"
              className="text-center"
            >
              {t('auth.disclaimer')}
            </Text>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
