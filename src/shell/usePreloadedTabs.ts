import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

/** Late enough for the first tap on Home and the first sync to come first. */
const INITIAL_DELAY_MS = 2000;
const INTERVAL_MS = 500;

/** Renders the other tabs off screen, one at a time, so that their first opening is fast. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    function preloadTab(tabIndex: number): void {
      const { index, routes } = navigation.getState();
      // `preload` replaces a route's params, so a tab that was already opened passes its own.
      if (tabIndex !== index) navigation.preload(routes[tabIndex].name, routes[tabIndex].params);
    }
    const timers = navigation
      .getState()
      .routes.map((_, tabIndex) =>
        setTimeout(() => preloadTab(tabIndex), INITIAL_DELAY_MS + tabIndex * INTERVAL_MS),
      );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
}
