import { createAccount } from '../dev/fixtures/account';
import { mockAlbumRoutes } from '../dev/fixtures/albumRoutes';
import type { Account, Note } from '../src/types';
import { createTestServices, type TestServices } from './services';

interface Options {
  account?: Account;
  notes?: Note[];
}

/** Test services whose server has one account with its album. A later mock of a route replaces this one. */
export function createAccountServices({
  account = createAccount(),
  notes = [],
}: Options = {}): TestServices {
  const services = createTestServices();
  services.server
    .onPost('/auth/session')
    .reply(201, { token: 'test-token', account });
  services.server.onGet('/account').reply(200, account);
  mockAlbumRoutes(services.server, [...notes]);
  return services;
}
