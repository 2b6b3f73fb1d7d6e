import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services/device';

const database = createAsyncStorage('rosette');

export const storage: KeyValueStorage = {
  get: key => database.getItem(key),
  set: (key, value) => database.setItem(key, value),
  remove: key => database.removeItem(key),
  listKeys: () => database.getAllKeys(),
};
