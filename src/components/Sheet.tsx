import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Removes the content's padding, for ListRow and RadioRow children. */
  isList?: boolean;
}

export function SheetHeader({
  title,
  onClose,
}: Pick<Props, 'title' | 'onClose'>) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pl-card pr-1.5 pt-2">
      <Text role="heading" variant="heading" className="flex-1 py-2">
        {title}
      </Text>
      <IconButton
        icon="close"
        color="secondary"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}

/** A bottom sheet whose content scrolls and stays above the keyboard. */
export function Sheet({
  isVisible,
  title,
  onClose,
  isList = false,
  children,
}: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      isVisible={isVisible}
      onClose={onClose}
      className="justify-end pt-10"
    >
      <SlideIn distance={120}>
        <View
          className="shrink rounded-t-3xl bg-card"
          style={{ paddingBottom: bottom }}
        >
          <SheetHeader title={title} onClose={onClose} />
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className={isList ? 'pb-3' : 'gap-3 px-card pb-card pt-1'}>
              {children}
            </View>
          </ScrollView>
        </View>
      </SlideIn>
    </Overlay>
  );
}
