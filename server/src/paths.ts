import { fileURLToPath } from 'node:url';

// This file sits one folder below server/ both as source and when built.
const fromServer = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromServer('drizzle');
export const WEB_APP_DIR = fromServer('../mobile/dist');
