import { createTestServices } from '../../jest/services';
import { errors } from './en/errors';
import { getErrorMessage } from './getErrorMessage';

test.each([
  ['an API error code', 422, { code: 'invalid_code' }, errors.invalid_code],
  [
    'a code from a newer server',
    422,
    { code: 'new_code' },
    errors.unexpected_error,
  ],
  ['a proxy that cannot reach the API', 502, '<html>', errors.network_error],
  ['a proxy’s rate limit', 429, '<html>', errors.rate_limited],
])('describes %s', async (_, status, body, expected) => {
  const { http, server } = createTestServices();
  server.onGet('/').reply(status, body);

  expect(await http.get('/').catch(getErrorMessage)).toBe(expected);
});

test('describes a timeout as a connection problem', async () => {
  const { http, server } = createTestServices();
  server.onGet('/').timeout();

  expect(await http.get('/').catch(getErrorMessage)).toBe(errors.network_error);
});

test('does not show the message of a programming error', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(
    errors.unexpected_error,
  );
});
