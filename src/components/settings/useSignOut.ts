import { useAccount } from '../../context/account';
import { useSession } from '../../context/session';
import { getSum } from '../../domain/math/statistics';
import { formatCount } from '../../domain/text/plural';
import { countPendingEdits } from '../../services/babies/unsentEdits';
import { requestConfirmation } from '../../ui/dialog';
import { reportFailure } from '../../ui/toast';

function confirmSignOut(pendingEditCount: number): Promise<boolean> {
  if (pendingEditCount === 0) {
    return requestConfirmation({
      title: 'Sign out?',
      message: 'Sounds, the cry monitor and reminders stop on this phone. Your records are kept.',
      confirmLabel: 'Sign out',
    });
  }
  return requestConfirmation({
    title: `${formatCount(pendingEditCount, 'change has', 'changes have')} not been sent`,
    message:
      'Unsent changes stay on this phone, and your family will not see them until you sign in here again.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  });
}

/** Returns a handler that asks first, and warns about unsent edits. */
export function useSignOut(): () => void {
  const session = useSession();
  const { babies } = useAccount();

  async function signOut(): Promise<void> {
    const pendingEditCount = getSum(babies.store.getState().babies.map(countPendingEdits));
    if (await confirmSignOut(pendingEditCount)) await session.signOut();
  }

  return () => reportFailure(signOut(), 'Signing out did not finish. Please try again.');
}
