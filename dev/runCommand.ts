import { z } from 'zod';

/** Runs the body of a command-line script, and reports a failure without a stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
    process.exit(1);
  });
}
