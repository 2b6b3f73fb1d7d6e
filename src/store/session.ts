import { nanoid } from 'nanoid';

import { USER_KEY_PREFIX, type Keychain } from '../services/device';
import {
  USER_CACHE_DIRECTORY,
  USER_DOCUMENTS_DIRECTORY,
} from '../services/files';
import { createStoredValue } from '../services/storedValue';
import type { SessionResponse } from '../types';
import { api } from './api';
import { preferencesChanged } from './preferencesSlice';
import { sessionEnded, sessionSchema, sessionStarted } from './sessionSlice';
import type { AppThunk } from './thunk';

const DEVICE_SECRET_KEY = 'deviceSecret';
/** 43 characters of 6 bits each hold at least 256 random bits. */
const DEVICE_SECRET_LENGTH = 43;
const SIGN_OUT_TIMEOUT_MS = 5000;

function getStoredSession(keychain: Keychain) {
  return createStoredValue(keychain, {
    key: 'session',
    version: 1,
    schema: sessionSchema,
  });
}

async function getOrCreateDeviceSecret(keychain: Keychain): Promise<string> {
  const storedSecret = await keychain.get(DEVICE_SECRET_KEY);
  if (storedSecret) {
    return storedSecret;
  }
  const secret = nanoid(DEVICE_SECRET_LENGTH);
  await keychain.set(DEVICE_SECRET_KEY, secret);
  return secret;
}

export function restoreSession(): AppThunk {
  return async (dispatch, _, { keychain, crashReports }) => {
    const session = await getStoredSession(keychain).read();
    if (session) {
      crashReports.setUserId(session.userId);
      dispatch(sessionStarted(session));
    }
  };
}

function startSession({ token, account }: SessionResponse): AppThunk {
  return async (dispatch, _, { keychain, crashReports }) => {
    const session = { token, userId: account.id };
    await getStoredSession(keychain).write(session);
    crashReports.setUserId(session.userId);
    dispatch(preferencesChanged({ displayCurrency: account.displayCurrency }));
    dispatch(sessionStarted(session));
  };
}

export function signIn(): AppThunk {
  return async (dispatch, _, { http, keychain }) => {
    const deviceSecret = await getOrCreateDeviceSecret(keychain);
    const { data } = await http.post<SessionResponse>('/auth/session', {
      deviceSecret,
    });
    dispatch(api.util.resetApiState());
    await dispatch(startSession(data));
  };
}

function endSession(hasExpired: boolean): AppThunk {
  return async (
    dispatch,
    _,
    { keychain, responseCache, files, crashReports },
  ) => {
    dispatch(sessionEnded({ hasExpired }));
    crashReports.setUserId(null);
    await getStoredSession(keychain).remove();
    await responseCache.clear();
    await files.remove(USER_CACHE_DIRECTORY);
  };
}

/** Ends a session that the server refused. Queued photos remain for the next sign-in. */
export function expireSession(): AppThunk {
  return endSession(true);
}

function clearUserData(): AppThunk {
  return async (dispatch, _, { storage, files }) => {
    await dispatch(endSession(false));
    const userKeys = (await storage.listKeys()).filter(key =>
      key.startsWith(USER_KEY_PREFIX),
    );
    await Promise.all(userKeys.map(key => storage.remove(key)));
    await files.remove(USER_DOCUMENTS_DIRECTORY);
  };
}

/** Keeps the device secret, so the next sign-in opens the same account. */
export function signOut(): AppThunk {
  return async (dispatch, _, { http }) => {
    // Signing out must work offline, so a failed revocation is ignored.
    await http
      .delete('/auth/session', { timeout: SIGN_OUT_TIMEOUT_MS })
      .catch(() => undefined);
    await dispatch(clearUserData());
  };
}

export function deleteAccount(): AppThunk {
  return async (dispatch, _, { http, keychain }) => {
    await http.delete('/account');
    await keychain.remove(DEVICE_SECRET_KEY);
    await dispatch(clearUserData());
  };
}
