import type { ComponentType } from 'react';

/** What an entry point hands to the app. */
export interface Device {
  /** Shown under the sign-in form, and told who a code was last sent to. */
  SignInAside?: ComponentType<{ codeSentTo: string | null }>;
}

let provided: Device | undefined;

export function provideDevice(services: Device): void {
  provided = services;
}

export function device(): Device {
  if (!provided) throw new Error('The entry point has provided no device.');
  return provided;
}
