import type { Answer, CallName, Download } from '@tallyrun/contract';

/** What `answer-schemas.ts` has the type checker read. Calls that send bytes are left out. */
export type JsonAnswers = { [N in CallName as Answer<N> extends Download ? never : N]: Answer<N> };
