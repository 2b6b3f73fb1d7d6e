import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { api } from '../store/api';
import { useAppDispatch } from '../store/hooks';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background p-3">
      <EmptyState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.crash.action')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

/** Reports a render error, then remounts `children` with fresh server data on request. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashReports } = useServices();
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => crashReports.reportError(error)}
      onReset={() => dispatch(api.util.resetApiState())}
    >
      {children}
    </ErrorBoundary>
  );
}
