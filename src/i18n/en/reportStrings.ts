import { editing } from './editing';
import { report } from './report';
import { share } from './share';

/** The string groups of the report screens; each key is a top-level translation key. */
export const reportStrings = { editing, report, share } as const;
