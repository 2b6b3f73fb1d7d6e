import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** iOS reports `inactive` behind a system prompt, which still counts as the foreground. */
export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribe, isAppInForeground);
}
