import type { CrashReporter } from '../device';

/** Crashlytics has no browser version, so a crash goes to the browser's console. */
export const createCrashReporter = (): CrashReporter => ({ report: console.error });
