import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAccount } from '../../context/account';
import { useActiveBaby } from '../../context/activeBaby';
import { useIsBedtimeRunning } from '../../context/monitor';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { reportFailure, showToast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowWindow } from '../../ui/windowSize';
import { useStartStopwatch } from '../stopwatch/useStartStopwatch';

export function BedtimeButton(): ReactElement | null {
  const { bedtime } = useAccount();
  const { baby, services } = useActiveBaby();
  const navigation = useNavigation();
  const startStopwatch = useStartStopwatch();
  const isBedtimeRunning = useIsBedtimeRunning();
  // In a narrow window the text would truncate the baby's name beside it.
  const hasText = !useIsNarrowWindow();
  if (isBedtimeRunning) return null;

  async function beginBedtime(): Promise<void> {
    const isTiming = await startStopwatch('sleep');
    const stopwatch = services.stopwatch.store.getState();
    if (!isTiming || !stopwatch) return;
    navigation.navigate('Tabs', { screen: 'Monitor' });
    const playResult = await bedtime.beginBedtime(baby.id, stopwatch.eventId);
    if (playResult === 'failed') {
      showToast({ message: 'The bedtime sound could not be played.', isError: true });
    }
  }

  return (
    <Touchable
      aria-label="Bedtime"
      accessibilityHint="Starts the sleep stopwatch, the bedtime sound and the cry monitor"
      className="h-touch flex-row items-center gap-1.5 rounded-full border border-sleep/40 bg-sleep/10 px-3.5"
      onPress={() =>
        reportFailure(beginBedtime(), 'Bedtime did not fully start. Check the monitor.')
      }
    >
      <Icon name="moon-outline" size={18} tone="sleep" />
      {hasText && (
        <AppText variant="small" weight="bold" tone="sleep" maxFontSizeMultiplier={1.15}>
          Bedtime
        </AppText>
      )}
    </Touchable>
  );
}
