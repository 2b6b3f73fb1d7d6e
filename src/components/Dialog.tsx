import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { Button } from './Button';
import { IconBadge, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null omits the button. */
  cancelLabel?: string | null;
  icon?: IconName;
  isDestructive?: boolean;
}

interface DialogProps extends DialogOptions {
  onClose: (isConfirmed: boolean) => void;
}

/** Render directly only inside a Sheet; elsewhere call `useDialog`. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive = false,
  onClose,
}: DialogProps) {
  const { t } = useTranslation();
  return (
    <Overlay
      isVisible
      onClose={() => onClose(false)}
      className="justify-center p-6"
    >
      <SlideIn distance={16}>
        <View className="w-full max-w-96 shrink self-center rounded-3xl border border-divider bg-card">
          <ScrollView>
            <View className="items-center gap-2 px-5 pb-5 pt-6">
              {icon && (
                <IconBadge
                  name={icon}
                  size={52}
                  color={isDestructive ? 'error' : 'primary'}
                />
              )}
              <Text
                role="heading"
                variant="subtitle"
                className="mt-1 text-center"
              >
                {title}
              </Text>
              <Text
                variant="small"
                color="secondary"
                className="self-stretch text-center"
              >
                {message}
              </Text>
            </View>
          </ScrollView>
          <View className="gap-1 px-5 pb-4">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onClose(true)}
            />
            {cancelLabel !== null && (
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="text"
                onPress={() => onClose(false)}
              />
            )}
          </View>
        </View>
      </SlideIn>
    </Overlay>
  );
}

type ShowDialog = (options: DialogOptions) => Promise<boolean>;

const DialogContext = createContext<ShowDialog | null>(null);

/** Returns a function that shows a dialog and resolves to true if it is confirmed. */
export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogProvider');
}

export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<DialogProps | null>(null);

  const showDialog = useCallback<ShowDialog>(
    options =>
      new Promise(resolve => {
        function onClose(isConfirmed: boolean) {
          setDialog(null);
          resolve(isConfirmed);
        }
        setDialog({ ...options, onClose });
      }),
    [],
  );

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && <Dialog {...dialog} />}
    </DialogContext>
  );
}
