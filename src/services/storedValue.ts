import { z } from 'zod';

import type { StringStore } from './device';

export interface StoredValue<Value> {
  /** Resolves to null if the value is missing, corrupt or of another version. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

interface Options<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** A versioned JSON value in `store`, validated against `schema` when read. */
export function createStoredValue<Value>(
  store: StringStore,
  { key, version, schema }: Options<Value>,
): StoredValue<Value> {
  const envelopeSchema = z.object({
    version: z.literal(version),
    value: z.unknown(),
  });
  return {
    async read() {
      const json = await store.get(key);
      const envelope = envelopeSchema.safeParse(json && parseJson(json));
      if (!envelope.success) {
        return null;
      }
      return schema.safeParse(envelope.data.value).data ?? null;
    },
    write: value => store.set(key, JSON.stringify({ version, value })),
    remove: () => store.remove(key),
  };
}
