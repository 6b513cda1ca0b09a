import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '../context/app';
import type { StorageProblem } from '../services/storage/documentStorage';
import { requestChoice } from '../ui/dialog';

const PROBLEM_TEXTS: Record<StorageProblem, { title: string; message: string }> = {
  full: {
    title: 'This phone’s storage is full',
    message: 'Your last change could not be saved. Free some space, then try again.',
  },
  damaged: {
    title: 'Some saved data could not be read',
    message:
      'It was set aside, not erased. Records that had synced will download again. Please check your latest records and settings.',
  },
};

export function useStorageProblemDialog(): void {
  const { storageProblem, dismissStorageProblem } = useAppServices();
  const problem = useStore(storageProblem);

  useEffect(() => {
    if (!problem) return;
    // A dialog that closes because the navigator changed was not read, and is shown again.
    let isMounted = true;
    void requestChoice({ ...PROBLEM_TEXTS[problem], choices: [], cancelLabel: 'OK' }).then(() => {
      if (isMounted) dismissStorageProblem();
    });
    return () => {
      isMounted = false;
    };
  }, [problem, dismissStorageProblem]);
}
