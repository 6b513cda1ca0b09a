import { Overlay } from '@gluestack-ui/core/overlay/creator';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_MS } from '../../constants/tokens';
import { useAccount } from '../../context/account';
import { useBannerReminders } from '../../context/reminders';
import { announceMessage } from '../../ui/announce';
import { IconButton } from '../../ui/Button';
import { ReminderRow } from './ReminderRow';
import { useOpenNotificationTarget } from './useOpenNotificationTarget';

/** More would cover a small screen; Home lists them all. */
const MAX_ROW_COUNT = 3;

function BannerLayer({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Overlay isOpen isKeyboardDismissable={false}>
      <Animated.View entering={FadeIn.duration(MOTION_MS.fadeIn)} style={{ marginTop: top }}>
        <View className="w-full max-w-column self-center px-2 pt-2">{children}</View>
      </Animated.View>
    </Overlay>
  );
}

/** Shows a reminder over any screen where a system notification may not appear. */
export function ReminderBanner(): ReactElement | null {
  const { reminders } = useAccount();
  const bannerReminders = useBannerReminders().slice(-MAX_ROW_COUNT);
  const openTarget = useOpenNotificationTarget();
  const announcement = bannerReminders.map(({ title, body }) => `${title}: ${body}`).join('\n');

  useEffect(() => {
    if (announcement) announceMessage(announcement);
  }, [announcement]);

  if (bannerReminders.length === 0) return null;
  return (
    <BannerLayer>
      <View
        role="region"
        aria-label="Reminder"
        className="flex-row items-start rounded-card border border-sleep/50 bg-cloud py-0.5 pl-3"
      >
        <View className="flex-1">
          {bannerReminders.map((reminder) => (
            <ReminderRow key={reminder.id} reminder={reminder} onOpen={openTarget} />
          ))}
        </View>
        <IconButton
          variant="link"
          icon="close"
          label="Hide reminder"
          className="mt-1.5"
          onPress={() => reminders.hideBanner()}
        />
      </View>
    </BannerLayer>
  );
}
