import { type ReactElement, useState } from 'react';

import { useActiveBaby } from '../../context/activeBaby';
import { usePorts } from '../../context/app';
import { useDisplayFormat } from '../../context/displayFormat';
import { renderCareReport } from '../../domain/report/careReport';
import { getPeriodInterval, type Period } from '../../domain/statistics/periodStatistics';
import { Button } from '../../ui/Button';
import { reportFailure, showToast } from '../../ui/toast';

const MISSING_DAYS_MESSAGES = {
  loading: 'These days are still loading. Try again in a moment.',
  incomplete: 'Some of these days are not on this device. Go online to print them.',
};

/** Prints the one-page summary of `period`, but never one with days missing. */
export function PrintButton({ period }: { period: Period }): ReactElement {
  const { printer, clock } = usePorts();
  const { baby, services } = useActiveBaby();
  const format = useDisplayFormat();
  const [isPrinting, setIsPrinting] = useState(false);

  async function printSummary(): Promise<void> {
    const { eventLog } = services;
    const { events, status } = eventLog.queryRange(getPeriodInterval(period)).getState();
    if (status !== 'complete')
      return showToast({ message: MISSING_DAYS_MESSAGES[status], isError: true });
    const report = {
      baby,
      period,
      events,
      growthEvents: eventLog.growthEvents.getState(),
      firstEventAt: eventLog.firstEventAt.getState(),
      printedAt: clock.getTime(),
    };
    setIsPrinting(true);
    try {
      await printer.printHtml(renderCareReport(report, format));
    } finally {
      setIsPrinting(false);
    }
  }

  return (
    <Button
      isCompact
      icon="print-outline"
      label="Print"
      aria-label={`Print a summary of ${period.dayCount} days`}
      isBusy={isPrinting}
      onPress={() =>
        reportFailure(printSummary(), 'The summary could not be printed. Please try again.')
      }
    />
  );
}
