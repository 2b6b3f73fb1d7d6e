import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { Header, TabHeader, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps extends HeaderProps, PropsWithChildren {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

/** A pushed screen: header, offline banner, keyboard avoidance and safe area. */
export function Screen({ title, actions, footer, children }: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already has as padding.
      keyboardVerticalOffset={-bottom}
      style={styles.fill}
    >
      <View className="flex-1 bg-background" style={{ paddingBottom: bottom }}>
        <Header title={title} actions={actions} />
        <OfflineBanner className="mx-3 mt-3" />
        <View className="flex-1">{children}</View>
        {footer && <View className="gap-2 p-3">{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

export function TabScreen({
  title,
  actions,
  children,
}: HeaderProps & PropsWithChildren) {
  return (
    <View className="flex-1 bg-background">
      <TabHeader title={title} actions={actions} />
      <OfflineBanner className="mx-3 mb-3" />
      {children}
    </View>
  );
}

interface ScrollContentProps extends PropsWithChildren {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Padding classes of the content. */
  className?: string;
}

/** A scrolling column of cards. */
export function ScrollContent({
  onRefresh,
  className = 'p-3',
  children,
}: ScrollContentProps) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      <View className={`gap-3 ${className}`}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
