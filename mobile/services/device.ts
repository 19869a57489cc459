import type { Point } from '@tallyrun/contract';
import type { ComponentType } from 'react';

/** A position, or word that location is off, or that it is on with no position to give yet. */
export type Reading = Point | 'off' | 'on';
export type TakeReading = (reading: Reading) => Promise<void>;

/** It is made with the function that takes its readings, as they can come before any screen does. */
export interface LocationSource {
  /** Gets readings coming. It is called again through a shift, since settings can change. */
  watch(options: { mayAsk: boolean }): Promise<void> | void;
  stop(): Promise<void> | void;
}

export interface Message {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  link: string;
}

export interface Notifier {
  notify(memberId: string, message: Message): Promise<void> | void;
  schedule(at: Date, title: string, body: string): Promise<void> | void;
  cancelScheduled(): Promise<void> | void;
  dismissShown(): Promise<void> | void;
  /** Absent where notifications need no permission. */
  permission?: {
    isUndecided(): Promise<boolean> | boolean;
    ask(): Promise<unknown>;
  };
}

export interface CrashReporter {
  report(error: Error): void;
}

/** What an entry point hands to the app. */
interface Device {
  location: LocationSource;
  notifier: Notifier;
  crashes: CrashReporter;
  /** Shown above the sign-in form, and told who a code was last sent to. */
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
