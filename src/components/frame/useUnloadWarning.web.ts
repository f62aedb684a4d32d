import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { goBack } from './Header';

/** Extends the guard to the browser's own ways of leaving: closing the tab, reloading, and its Back button. */
export function useUnloadWarning(active: boolean): void {
  const focused = useIsFocused();

  useEffect(() => {
    if (!active) return;
    const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);

  useEffect(() => {
    // Older browsers have no Navigation API, and their Back button cannot be stopped.
    if (!active || !focused || !window.navigation) return;
    window.navigation.addEventListener('navigate', routeBackThroughApp);
    return () => window.navigation.removeEventListener('navigate', routeBackThroughApp);
  }, [active, focused]);
}

/** The router answers the browser's Back by resetting its whole state, which no screen can refuse. */
function routeBackThroughApp(event: NavigateEvent): void {
  const { navigationType, userInitiated, cancelable, destination } = event;
  const isBack =
    navigationType === 'traverse' && destination.index < (window.navigation.currentEntry?.index ?? 0);
  if (!isBack || !userInitiated || !cancelable) return;
  event.preventDefault();
  goBack();
}
