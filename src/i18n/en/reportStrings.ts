import { report } from './report';

/** The string groups of the report screens; each key is a top-level translation key. */
export const reportStrings = { report } as const;
