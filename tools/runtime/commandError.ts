/** Prints `error` without a stack trace, after `subject` if given, and makes the process fail. */
export function reportCommandError(error: unknown, subject?: string): void {
  const message = error instanceof Error ? error.message : String(error);
  console.error(subject === undefined ? message : `${subject}: ${message}`);
  process.exitCode = 1;
}
