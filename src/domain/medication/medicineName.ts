/** Returns a key under which names match regardless of case, spacing and Unicode form. */
export function normalizeMedicineName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}
