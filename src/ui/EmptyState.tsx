import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Badge } from './Badge';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message?: string;
}

/** Says why there is nothing to show. `children` are the next steps. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-2 rounded-full bg-sleep/5 p-3">
        <Badge icon={icon} tone="sleep" size={72} />
      </View>
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="muted" className="text-center">
          {message}
        </AppText>
      )}
      {Boolean(children) && <View className="mt-3 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
