import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createAccountServices } from '../../../jest/accountServices';
import { renderScreen } from '../../../jest/render';
import { CurrencyScreen } from './CurrencyScreen';

test.each(['yen', 'JPY'])('finds a currency by "%s"', async search => {
  renderScreen(CurrencyScreen, { services: createAccountServices() });
  await screen.findByText('Euro');

  fireEvent.changeText(screen.getByRole('searchbox'), search);

  expect(screen.getByRole('radio')).toHaveTextContent(/Japanese Yen/);
});

test('applies a currency although the server is unreachable', async () => {
  const services = createAccountServices();
  services.server.onPatch('/account').networkError();
  const { store } = renderScreen(CurrencyScreen, { services });

  await userEvent.press(await screen.findByRole('radio', { name: /Euro/ }));

  expect(store.getState().preferences.displayCurrency).toBe('EUR');
});
