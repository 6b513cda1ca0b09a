import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

/** Late enough for the first tap on Home and the first sync to come first. */
const INITIAL_DELAY_MS = 2000;
const INTERVAL_MS = 400;

/** Renders the other tabs off screen, one at a time, so that their first opening is fast. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    let tabIndex = 0;
    let timer = setTimeout(preloadNextTab, INITIAL_DELAY_MS);

    function preloadNextTab(): void {
      const { index, routes } = navigation.getState();
      // A form that is open above the tabs has priority.
      if (navigation.isFocused()) {
        // `preload` replaces a route's params, so a tab that was already opened passes its own.
        if (tabIndex !== index) navigation.preload(routes[tabIndex].name, routes[tabIndex].params);
        tabIndex += 1;
      }
      if (tabIndex < routes.length) timer = setTimeout(preloadNextTab, INTERVAL_MS);
    }

    return () => clearTimeout(timer);
  }, [navigation]);
}
