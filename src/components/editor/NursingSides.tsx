import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRecentEvents } from '../../context/events';
import { NURSING_SIDES } from '../../domain/events/careEvent';
import { findLastNursingSide } from '../../domain/stopwatch/nursingSides';
import { AppText } from '../../ui/AppText';
import { SideButton } from '../stopwatch/SideButton';
import type { SectionProps } from './sectionProps';

export function NursingSides({
  editor: { source, stopwatch },
  timing,
}: SectionProps): ReactElement {
  const { eventId } = stopwatch ?? source;
  const lastSide = findLastNursingSide(useRecentEvents().filter(({ id }) => id !== eventId));
  return (
    <View className="flex-row justify-center">
      {NURSING_SIDES.map((side) => (
        <View key={side} className="max-w-[152px] flex-1 items-center gap-1.5">
          <SideButton shape="disc" side={side} stopwatch={stopwatch} onRun={timing.runStopwatch} />
          {side === lastSide && (
            <AppText variant="hint" className="text-center">
              Last time ended here
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
