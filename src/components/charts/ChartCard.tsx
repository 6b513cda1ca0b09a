import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  legend?: readonly { label: string; color: string }[];
  testID: string;
}

export function ChartCard({
  title,
  subtitle,
  legend = [],
  testID,
  children,
}: ChartCardProps): ReactElement {
  return (
    <Card testID={testID} padding="horizontal" className="gap-1.5 py-3">
      <View>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <AppText variant="label" role="heading" aria-level={2} className="grow">
            {title}
          </AppText>
          {legend.map(({ label, color }) => (
            <View key={label} aria-hidden className="flex-row items-center gap-1">
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
              <AppText variant="tiny" tone="muted">
                {label}
              </AppText>
            </View>
          ))}
        </View>
        {Boolean(subtitle) && <AppText variant="hint">{subtitle}</AppText>}
      </View>
      {children}
    </Card>
  );
}
