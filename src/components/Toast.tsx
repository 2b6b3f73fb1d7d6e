import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and the floating button. */
const BOTTOM_OFFSET = 136;

type ToastTone = 'success' | 'error';
type ShowToast = (message: string, tone?: ToastTone) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{
    message: string;
    tone: ToastTone;
  } | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(current => (current === toast ? null : current)),
        TOAST_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          className="pointer-events-none absolute inset-x-4"
          style={{ bottom: bottom + BOTTOM_OFFSET }}
        >
          <SlideIn key={toast.message} distance={16}>
            <View
              role="status"
              className="max-w-full flex-row items-center gap-2.5 self-center rounded-card bg-toast px-4 py-3"
            >
              <Icon
                name={toast.tone === 'error' ? 'error-outline' : 'check-circle'}
                size={20}
                color="on-brand"
              />
              <Text variant="smallMedium" color="on-brand" className="shrink">
                {toast.message}
              </Text>
            </View>
          </SlideIn>
        </View>
      )}
    </ToastContext>
  );
}
