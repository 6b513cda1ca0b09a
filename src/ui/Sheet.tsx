import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_MS } from '../constants/tokens';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { ModalLayer } from './ModalLayer';

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  footer?: ReactNode;
  onClose: () => void;
}

/**
 * A bottom sheet. `children` mount when it opens, in a portal: they see the app's providers but not
 * those of the calling screen, and a text input must keep its state inside them.
 */
export function Sheet({
  isOpen,
  title,
  footer,
  onClose,
  children,
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <ModalLayer justifyContent="flex-end" onClose={onClose}>
      <Animated.View entering={SlideInDown.duration(MOTION_MS.sheet)} style={{ maxHeight: '85%' }}>
        <View
          role="dialog"
          aria-label={title}
          className="w-full max-w-column shrink self-center rounded-t-3xl border border-b-0 border-line bg-dusk"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center py-2 pl-4 pr-2">
            <AppText variant="heading" role="heading" className="flex-1">
              {title}
            </AppText>
            <IconButton variant="link" icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4 pb-4"
          >
            {children}
          </ScrollView>
          {Boolean(footer) && <View className="gap-2 px-4 pb-4">{footer}</View>}
        </View>
      </Animated.View>
    </ModalLayer>
  );
}
