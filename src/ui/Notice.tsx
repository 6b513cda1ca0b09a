import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';

const SEVERITIES = {
  info: { tone: 'sleep', icon: 'information-circle-outline', className: 'border-line bg-card' },
  warning: {
    tone: 'accent',
    icon: 'alert-circle-outline',
    className: 'border-accent/40 bg-accent/10',
  },
  error: { tone: 'danger', icon: 'warning-outline', className: 'border-danger/40 bg-danger/10' },
} as const;

interface NoticeProps extends PropsWithChildren {
  severity?: keyof typeof SEVERITIES;
  icon?: IconName;
  title?: string;
  message: string;
  onDismiss?: () => void;
}

/** An inline message. `children` are its actions. */
export function Notice({
  severity = 'info',
  icon,
  title,
  message,
  onDismiss,
  children,
}: NoticeProps): ReactElement {
  const appearance = SEVERITIES[severity];
  return (
    <View className={`rounded-card border ${appearance.className}`}>
      <View className="flex-row">
        <View
          role={severity === 'error' ? 'alert' : 'status'}
          aria-live="polite"
          className="flex-1 flex-row gap-3 p-3"
        >
          <Icon name={icon ?? appearance.icon} tone={appearance.tone} />
          <View className="flex-1 justify-center gap-0.5">
            {title !== undefined && <AppText variant="label">{title}</AppText>}
            <AppText variant="small" weight="regular">
              {message}
            </AppText>
          </View>
        </View>
        {onDismiss && (
          <IconButton variant="link" icon="close" label="Dismiss" onPress={onDismiss} />
        )}
      </View>
      {Boolean(children) && <View className="gap-2 px-3 pb-3">{children}</View>}
    </View>
  );
}
