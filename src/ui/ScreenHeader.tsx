import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The header does not scroll, so larger text would leave too little space for the content. */
const MAX_SUBTITLE_SCALE = 1.3;

interface TitleAction {
  /** Follows the title for screen readers, such as "switch baby". */
  label: string;
  isExpanded: boolean;
  onPress: () => void;
}

export interface ScreenHeaderProps {
  title: string;
  /** Makes the title a button that opens a picker. */
  titleAction?: TitleAction;
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  onBack?: () => void;
}

function TitleButton({
  title,
  label,
  isExpanded,
  onPress,
}: TitleAction & { title: string }): ReactElement {
  return (
    <Touchable
      aria-label={`${title}, ${label}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-touch flex-1 flex-row items-center gap-1.5"
    >
      <AppText variant="title" role="heading" numberOfLines={1} className="shrink">
        {title}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
    </Touchable>
  );
}

export function ScreenHeader({
  title,
  titleAction,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row gap-3 pb-3 pt-2.5">
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <View className="flex-1">
        <View className="min-h-touch flex-row items-center gap-2">
          {titleAction ? (
            <TitleButton title={title} {...titleAction} />
          ) : (
            <AppText variant="title" role="heading" className="flex-1">
              {title}
            </AppText>
          )}
          {actions}
        </View>
        {subtitle !== undefined && (
          <AppText
            tone="muted"
            maxFontSizeMultiplier={MAX_SUBTITLE_SCALE}
            className={actions && !onBack ? 'mt-0' : '-mt-1.5'}
          >
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}
