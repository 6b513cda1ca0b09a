import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';

import { createDateFormatter, type DateFormatter } from '../domain/time/dateFormatter';
import { usePorts } from './app';
import { createRequiredContext } from './requiredContext';

const [DateFormatContext, useDateFormatter] =
  createRequiredContext<DateFormatter>('DateFormatContext');
export { useDateFormatter };

export function DateFormatProvider({ children }: PropsWithChildren): ReactElement {
  const { getLocale, lifecycle } = usePorts();
  const [locale, setLocale] = useState(getLocale);
  // The locale, clock format and time zone can change while the app is in the background.
  useEffect(() => lifecycle.subscribe(() => setLocale(getLocale())), [getLocale, lifecycle]);
  const formatter = useMemo(() => createDateFormatter(locale), [locale]);
  return <DateFormatContext value={formatter}>{children}</DateFormatContext>;
}
