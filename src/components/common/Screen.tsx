import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenHeader, type ScreenHeaderProps } from '../../ui/ScreenHeader';
import { ScreenLayout, type ScreenLayoutProps } from '../../ui/ScreenLayout';
import { ToastHost } from '../../ui/ToastHost';

type ScreenProps = Omit<ScreenLayoutProps, 'hasBottomInset' | 'overlay'> &
  Partial<Pick<ScreenHeaderProps, 'title' | 'subtitle' | 'actions'>>;

function FocusedToastHost(): ReactElement | null {
  return useIsFocused() ? <ToastHost /> : null;
}

/** The frame of every route. Pass `title` for the standard header, or `header` for a custom one. */
export function Screen({
  title,
  subtitle,
  actions,
  header,
  ...layoutProps
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isInStack = useNavigationState((state) => state.type === 'stack');
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === key);
  const onBack = isInStack && !isFirstRoute ? () => navigation.goBack() : undefined;

  return (
    <ScreenLayout
      hasBottomInset={isInStack}
      overlay={<FocusedToastHost />}
      header={
        title === undefined ? (
          header
        ) : (
          <ScreenHeader title={title} subtitle={subtitle} actions={actions} onBack={onBack} />
        )
      }
      {...layoutProps}
    />
  );
}
