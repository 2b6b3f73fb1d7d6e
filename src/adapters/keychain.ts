import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Keychain } from '../services/device';

function getService(key: string): string {
  return `app.rosette.${key}`;
}

export const keychain: Keychain = {
  async get(key) {
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },
  async set(key, value) {
    await setGenericPassword(key, value, {
      service: getService(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
    });
  },
  async remove(key) {
    await resetGenericPassword({ service: getService(key) });
  },
};
