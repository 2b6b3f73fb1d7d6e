import { fireEvent, screen } from '@testing-library/react-native';

import { createAccountServices } from '../../../jest/accountServices';
import { pressButton, renderScreen } from '../../../jest/render';
import { RestoreAlbumScreen } from './RestoreAlbumScreen';

function renderRestore() {
  const services = createAccountServices();
  services.server.onPost('/account/recovery-code').reply(204);
  renderScreen(RestoreAlbumScreen, { services });
  return services.server;
}

async function submitEmail(email = 'ada@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Send code');
}

async function submitCode(code = '123456') {
  await submitEmail();
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  await pressButton('Confirm');
}

test('refuses a malformed address without a request', async () => {
  const server = renderRestore();

  await submitEmail('ada@');

  expect(await screen.findByText(/Enter an address like/)).toBeOnTheScreen();
  expect(server.history.post).toEqual([]);
});

test('accepts a pasted address with spaces and capitals', async () => {
  renderRestore();

  await submitEmail(' Ada@Example.com ');

  expect(await screen.findByText(/code to ada@example\.com/)).toBeOnTheScreen();
});

test('keeps the address when sending fails', async () => {
  renderRestore()
    .onPost('/account/recovery-code')
    .reply(429, { code: 'rate_limited' });

  await submitEmail();

  expect(await screen.findByText(/Wait a little/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
    'ada@example.com',
  );
});

test('accepts a code pasted with a space', async () => {
  renderRestore()
    .onPut('/account/recovery-email', {
      email: 'ada@example.com',
      code: '123456',
    })
    .reply(200, { outcome: 'restored' });

  await submitCode('123 456');

  expect(await screen.findByText('Your album is back')).toBeOnTheScreen();
});

test('shows a wrong code’s error at the field', async () => {
  renderRestore()
    .onPut('/account/recovery-email')
    .reply(422, { code: 'invalid_code' });

  await submitCode();

  expect(await screen.findByText(/doesn’t match/)).toBeOnTheScreen();
});

test('explains when the address had no album', async () => {
  renderRestore()
    .onPut('/account/recovery-email')
    .reply(200, { outcome: 'linked' });

  await submitCode();

  expect(await screen.findByText('No album at this address')).toBeOnTheScreen();
});
