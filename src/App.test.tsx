import { act, screen } from '@testing-library/react-native';

import { createNote } from '../dev/fixtures/notes';
import { createAccountServices } from '../jest/accountServices';
import { pressButton, renderApp } from '../jest/render';

async function openAlbumOnce() {
  const services = createAccountServices({ notes: [createNote()] });
  const { unmount } = renderApp(services);
  await pressButton('Sign in');
  await screen.findByText('20 Dollars');
  unmount();
  return { keychain: services.keychain, storage: services.storage };
}

test('signing in opens the Album', async () => {
  renderApp(createAccountServices());

  await pressButton('Sign in');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('an unreachable server shows an inline error with Retry', async () => {
  const services = createAccountServices();
  services.server.onPost('/auth/session').networkError();
  renderApp(services);

  await pressButton('Sign in');

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a refused session returns to Sign-in with an explanation', async () => {
  const services = { ...createAccountServices(), ...(await openAlbumOnce()) };
  services.server.onGet('/album').reply(401);

  renderApp(services);

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test('the album is readable offline after a restart', async () => {
  const services = { ...createAccountServices(), ...(await openAlbumOnce()) };
  services.server.reset();
  services.server.onAny().networkError();

  renderApp(services);

  expect(await screen.findByText('20 Dollars')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('the album reloads when the connection returns', async () => {
  const services = {
    ...createAccountServices({ notes: [createNote()] }),
    ...(await openAlbumOnce()),
  };
  services.network.setOnline(false);
  renderApp(services);
  await screen.findByText('20 Dollars');
  await services.http.delete('/notes/note-1');

  act(() => services.network.setOnline(true));

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});
