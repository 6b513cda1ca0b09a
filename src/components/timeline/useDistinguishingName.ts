import { useActiveBaby } from '../../context/activeBaby';
import { useBabies } from '../../context/babies';

/** Returns the active baby's name when the account has several babies, and otherwise null. */
export function useDistinguishingName(): string | null {
  const { baby } = useActiveBaby();
  return useBabies().babies.length > 1 ? baby.name : null;
}
