/** Formats a difference as "+0.4" or "−0.4". */
export function formatSignedNumber(value: number): string {
  return `${value < 0 ? '−' : '+'}${Math.abs(value)}`;
}
