import { withoutParameters } from '../database/faults';

/** A reason not to start that the operator can mend. It is shown as one line. */
export class StartupError extends Error {}

export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : withoutParameters(error));
    process.exit(1);
  }
}

/** Turns a failure into the one line that names the setting behind it. */
export const blame = (setting: string) => (error: unknown) => {
  throw new StartupError(`${(error as Error).message}. Check ${setting}.`);
};
