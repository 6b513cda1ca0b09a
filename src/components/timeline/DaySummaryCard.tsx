import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePreferences } from '../../context/account';
import { formatCount } from '../../domain/text/plural';
import { formatDuration } from '../../domain/time/duration';
import { getDayRhythm } from '../../domain/totals/dayRhythm';
import type { DayTotals } from '../../domain/totals/dayTotals';
import { joinDetails } from '../../domain/totals/displayFormat';
import { describeNursing, describePumping } from '../../domain/totals/totalsText';
import { formatVolume } from '../../domain/units/volume';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { RhythmChart } from '../charts/RhythmChart';

const RIBBON_HEIGHT = 28;

export const DaySummaryCard = memo(function DaySummaryCard({
  totals,
}: {
  totals: DayTotals;
}): ReactElement {
  const { volumeUnit } = usePreferences();
  const milkDetails = joinDetails([
    totals.bottleMl > 0 && formatVolume(totals.bottleMl, volumeUnit),
    totals.nursingMs > 0 && describeNursing(totals),
    totals.pumpingMl > 0 && describePumping(totals, volumeUnit),
  ]);

  return (
    <Card accessible testID="day-totals" padding="horizontal" className="gap-1 py-3">
      <RhythmChart rows={[getDayRhythm(totals)]} rowHeight={RIBBON_HEIGHT} />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="hint" weight="bold" tone="feed">
          {formatCount(totals.feedCount, 'feed')}
        </AppText>
        <AppText variant="hint" weight="bold" tone="sleep">
          {formatDuration(totals.sleepMs)} sleep
        </AppText>
        <AppText variant="hint" weight="bold" tone="diaper">
          {formatCount(totals.diaperCount, 'diaper')}
        </AppText>
      </View>
      {milkDetails !== '' && <AppText variant="hint">{milkDetails}</AppText>}
    </Card>
  );
});
