import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from './AppText';

const PADDING_CLASSES = { regular: 'p-4', compact: 'p-3', horizontal: 'px-4', none: '' };

interface CardProps extends ViewProps {
  padding?: keyof typeof PADDING_CLASSES;
  isHighlighted?: boolean;
}

export function Card({
  padding = 'regular',
  isHighlighted = false,
  className = '',
  ...viewProps
}: CardProps): ReactElement {
  const borderClass = isHighlighted ? 'border-sleep/50' : 'border-line';
  return (
    <View
      className={`rounded-card border bg-card ${PADDING_CLASSES[padding]} ${borderClass} ${className}`}
      {...viewProps}
    />
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-line" />;
}

/** A card of rows with a divider between each pair of `children`. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <Card padding="horizontal" className="py-1">
      {title !== undefined && (
        <AppText variant="overline" role="heading" aria-level={2} className="pb-1 pt-3">
          {title}
        </AppText>
      )}
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
