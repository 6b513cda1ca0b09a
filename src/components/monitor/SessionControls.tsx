import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../context/account';
import { useActiveBaby } from '../../context/activeBaby';
import { useIsBedtimeRunning } from '../../context/monitor';
import { Button } from '../../ui/Button';
import { requestChoice, requestConfirmation } from '../../ui/dialog';
import { useEndBedtime } from '../bedtime/useEndBedtime';

/** Both buttons ask first, because the phone lies unlocked beside the crib all night. */
export function SessionControls(): ReactElement {
  const { monitor } = useAccount();
  const { baby } = useActiveBaby();
  const isBedtimeRunning = useIsBedtimeRunning();
  const endBedtime = useEndBedtime();

  async function confirmStop(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Stop the monitor?',
      message: `No lullaby will start if ${baby.name} cries.${isBedtimeRunning ? ' The sleep stopwatch keeps running.' : ''}`,
      confirmLabel: 'Stop monitor',
      cancelLabel: 'Keep monitoring',
      isDestructive: true,
    });
    if (isConfirmed) monitor.stopSession();
  }

  async function confirmAwake(): Promise<void> {
    const choice = await requestChoice({
      title: `Is ${baby.name} awake?`,
      message: 'This ends bedtime and saves the sleep.',
      choices: [{ value: 'save', label: 'Save the sleep', variant: 'tinted' }],
      cancelLabel: 'Still asleep',
    });
    if (choice === 'save') endBedtime();
  }

  return (
    <View className="flex-row gap-3">
      <Button
        icon="stop-outline"
        label="Stop"
        className="flex-1"
        onPress={() => void confirmStop()}
      />
      {isBedtimeRunning && (
        <Button
          variant="tinted"
          icon="sunny-outline"
          label="Awake"
          className="flex-1"
          onPress={() => void confirmAwake()}
        />
      )}
    </View>
  );
}
