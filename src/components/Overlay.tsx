import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '../theme';

interface Props extends PropsWithChildren {
  isVisible: boolean;
  /** Called for a tap on the scrim and for Android's back button. */
  onClose: () => void;
  className: string;
}

/** The modal scrim behind sheets and dialogs. */
export function Overlay({ isVisible, onClose, className, children }: Props) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  // Unmounting skips the dismissal animation, during which iOS cannot present another Modal.
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
          <View
            className={`flex-1 ${className}`}
            style={[styles.passThrough, { marginTop: top }]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  passThrough: { flex: 1, pointerEvents: 'box-none' },
});
