import { createStore } from '.';
import { createAccount } from '../../dev/fixtures/account';
import { createAccountServices } from '../../jest/accountServices';
import type { TestServices } from '../../jest/services';
import { restoreState } from './lifecycle';
import { deleteAccount, signIn, signOut } from './session';
import { selectSession, sessionStarted } from './sessionSlice';

const QUEUED_PHOTO_PATH = 'documents/user/photo.jpg';

async function createSignedInApp(services = createAccountServices()) {
  const store = createStore(services);
  await store.dispatch(signIn());
  return {
    ...services,
    store,
    getSession: () => selectSession(store.getState()),
  };
}

function listSentSecrets(server: TestServices['server']): string[] {
  return server.history.post.map(
    request => JSON.parse(request.data).deviceSecret,
  );
}

describe('signing in', () => {
  test('sends a secret of at least 256 bits', async () => {
    const { server } = await createSignedInApp();

    expect(listSentSecrets(server)[0]).toMatch(/^[\w-]{43}$/);
  });

  test('adds the bearer token to later requests', async () => {
    const { http, server } = await createSignedInApp();

    await http.get('/account');

    expect(server.history.get[0].headers?.Authorization).toBe(
      'Bearer test-token',
    );
  });

  test('tags crash reports with the user id', async () => {
    const { crashReports } = await createSignedInApp();

    expect(crashReports.setUserId).toHaveBeenLastCalledWith('user-1');
  });

  test('applies the account’s display currency', async () => {
    const { store } = await createSignedInApp(
      createAccountServices({
        account: createAccount({ displayCurrency: 'EUR' }),
      }),
    );

    expect(store.getState().preferences.displayCurrency).toBe('EUR');
  });

  test('lasts across a restart', async () => {
    const { keychain } = await createSignedInApp();
    const restartedStore = createStore({
      ...createAccountServices(),
      keychain,
    });

    await restartedStore.dispatch(restoreState());

    expect(selectSession(restartedStore.getState())?.token).toBe('test-token');
  });
});

describe('a refused request', () => {
  test('ends the session for status 401', async () => {
    const { http, server, getSession } = await createSignedInApp();
    server.onGet('/account').reply(401);

    await expect(http.get('/account')).rejects.toThrow();

    expect(getSession()).toBeNull();
  });

  test('keeps queued photos for status 401', async () => {
    const { http, server, files } = await createSignedInApp();
    await files.writeBase64(QUEUED_PHOTO_PATH, '');
    server.onGet('/account').reply(401);

    await expect(http.get('/account')).rejects.toThrow();

    expect(await files.exists(QUEUED_PHOTO_PATH)).toBe(true);
  });

  test('keeps the session for a network error', async () => {
    const { http, server, getSession } = await createSignedInApp();
    server.onGet('/account').networkError();

    await expect(http.get('/account')).rejects.toThrow();

    expect(getSession()).not.toBeNull();
  });

  test('keeps a newer session when the 401 is for the previous token', async () => {
    const { http, server, store, getSession } = await createSignedInApp();
    server.onGet('/account').reply(() => {
      store.dispatch(
        sessionStarted({ token: 'newer-token', userId: 'user-1' }),
      );
      return [401];
    });

    await expect(http.get('/account')).rejects.toThrow();

    expect(getSession()?.token).toBe('newer-token');
  });
});

describe('signing out', () => {
  test('works offline', async () => {
    const { store, server, getSession } = await createSignedInApp();
    server.onDelete('/auth/session').networkError();

    await store.dispatch(signOut());

    expect(getSession()).toBeNull();
  });

  test('removes the user’s files and stored values', async () => {
    const { store, files, storage } = await createSignedInApp();
    await files.writeBase64(QUEUED_PHOTO_PATH, '');
    await storage.set('user/scans', '[]');

    await store.dispatch(signOut());

    expect([
      await files.exists(QUEUED_PHOTO_PATH),
      await storage.listKeys(),
    ]).toEqual([false, []]);
  });

  test('keeps the device secret for the next sign-in', async () => {
    const { store, server } = await createSignedInApp();

    await store.dispatch(signOut());
    await store.dispatch(signIn());

    const [firstSecret, secondSecret] = listSentSecrets(server);
    expect(secondSecret).toBe(firstSecret);
  });
});

describe('deleting the account', () => {
  test('erases the device secret', async () => {
    const { store, server, keychain } = await createSignedInApp();
    server.onDelete('/account').reply(204);

    await store.dispatch(deleteAccount());

    expect(await keychain.listKeys()).toEqual([]);
  });

  test('keeps the session when the server fails', async () => {
    const { store, server, getSession } = await createSignedInApp();
    server.onDelete('/account').reply(500);

    await expect(store.dispatch(deleteAccount())).rejects.toThrow();

    expect(getSession()).not.toBeNull();
  });
});
