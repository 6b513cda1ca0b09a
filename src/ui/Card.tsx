import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants/lite';

import { AppText } from './AppText';

const getCardClasses = tv({
  base: 'rounded-card border bg-card',
  variants: {
    padding: { regular: 'p-4', compact: 'p-3', horizontal: 'px-4', none: '' },
    isHighlighted: { true: 'border-sleep/50', false: 'border-line' },
  },
});

export function Card({
  padding = 'regular',
  isHighlighted = false,
  className,
  ...viewProps
}: ViewProps & VariantProps<typeof getCardClasses>): ReactElement {
  return <View className={getCardClasses({ padding, isHighlighted, className })} {...viewProps} />;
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
