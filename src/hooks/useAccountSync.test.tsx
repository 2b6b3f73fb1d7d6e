import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccount, createEntitlement } from '../../dev/fixtures/account';
import { createAccountServices } from '../../jest/accountServices';
import { renderScreen } from '../../jest/render';
import { Text } from '../components/Text';
import { useGetAccountQuery } from '../store/accountApi';
import { useGetAlbumQuery } from '../store/albumApi';
import { api } from '../store/api';
import { useAccountSync } from './useAccountSync';

function SyncedScreen() {
  useAccountSync();
  useGetAlbumQuery();
  return <Text>{useGetAccountQuery().data?.entitlement.tier}</Text>;
}

test('refetches notes when the plan changes', async () => {
  const { services, store } = renderScreen(SyncedScreen, {
    services: createAccountServices(),
  });
  await screen.findByText('free');
  services.server.resetHistory();
  services.server
    .onGet('/account')
    .reply(
      200,
      createAccount({ entitlement: createEntitlement({ tier: 'annual' }) }),
    );

  act(() => {
    store.dispatch(api.util.invalidateTags(['Account']));
  });

  await waitFor(() =>
    expect(services.server.history.get.map(({ url }) => url)).toContain(
      '/album',
    ),
  );
});
