import { z } from 'zod';

import { createMemoryStorage } from '../../jest/services';
import { createStoredValue } from './storedValue';

const OPTIONS = { key: 'count', version: 2, schema: z.number() };

test('reads what was written', async () => {
  const storage = createMemoryStorage();

  await createStoredValue(storage, OPTIONS).write(7);

  expect(await createStoredValue(storage, OPTIONS).read()).toBe(7);
});

test.each([
  ['truncated JSON', '{"version":2,"val'],
  ['another version', '{"version":1,"value":7}'],
  ['a value that fails the schema', '{"version":2,"value":"seven"}'],
])('reads null for %s', async (_, json) => {
  const storage = createMemoryStorage();
  await storage.set(OPTIONS.key, json);

  expect(await createStoredValue(storage, OPTIONS).read()).toBeNull();
});
