import { getErrorMessage } from './errors';

/** Reports a failure as its message and exit code 1, since the cause is the input and not the call stack. */
export function runCommand(command: () => Promise<void> | void): void {
  Promise.resolve()
    .then(command)
    .catch((error: unknown) => {
      console.error(getErrorMessage(error));
      process.exitCode = 1;
    });
}
