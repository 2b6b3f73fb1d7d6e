import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderElement } from '../../../jest/render';
import { createTestServices } from '../../../jest/services';
import { selectPreferences } from '../../store/preferencesSlice';
import { NotificationsRow } from './NotificationsRow';

function getSwitch() {
  return screen.getByLabelText('Notifications');
}

function renderWithoutPermission() {
  const services = createTestServices();
  services.notifications.isPermitted.mockResolvedValue(false);
  services.notifications.requestPermission.mockResolvedValue(false);
  renderElement(<NotificationsRow />, services);
}

it('stores that the user turned notifications off', async () => {
  const { store } = renderElement(<NotificationsRow />);

  await act(async () => fireEvent(getSwitch(), 'valueChange', false));

  await waitFor(() =>
    expect(selectPreferences(store.getState()).areNotificationsEnabled).toBe(
      false,
    ),
  );
});

it('is off while the system denies notifications', async () => {
  renderWithoutPermission();

  await waitFor(() => expect(getSwitch()).toHaveProp('value', false));
});

it('offers the system settings when permission is refused', async () => {
  renderWithoutPermission();

  fireEvent(getSwitch(), 'valueChange', true);

  expect(
    await screen.findByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
});
