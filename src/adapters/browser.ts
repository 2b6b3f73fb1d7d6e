import { AppState, Linking } from 'react-native';

/** Opens `url` in the system browser and resolves when the app is next in the foreground. */
export function openBrowser(url: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
    Linking.openURL(url).catch(error => {
      subscription.remove();
      reject(error);
    });
  });
}
