/** Tabs share their storage and would overwrite each other's queue, so the newest tab takes over. */
export function acquireStorageLock(onLost: () => void): Promise<void> {
  return new Promise((resolve) => {
    function holdLock(): Promise<never> {
      resolve();
      return new Promise(() => undefined);
    }
    navigator.locks.request('hushwren-storage', { steal: true }, holdLock).catch(onLost);
  });
}
