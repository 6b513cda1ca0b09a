/** Logs the rejection of a `task` that no caller awaits and that needs no action from the user. */
export function runInBackground(description: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => console.warn(`Failed to ${description}:`, error));
}
