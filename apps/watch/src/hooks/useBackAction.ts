import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useWatchServices } from '../../../../src/services/ServicesContext';
import { useWatchNavigation } from '../navigation/routes';

/**
 * Returns the screen's back action, and binds it to the hardware back button
 * while the screen has focus. Without `override`, it pops the screen, or exits
 * the app from the first screen.
 */
export function useBackAction(override?: () => void): () => void {
  const navigation = useWatchNavigation();
  const isFocused = useIsFocused();
  const { backButton, exitApp } = useWatchServices();

  function goBack(): void {
    // A screen still receives swipes during its closing transition.
    if (!navigation.isFocused()) {
      return;
    }
    if (override) {
      override();
    } else if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      exitApp();
    }
  }

  const handleBackButton = useEffectEvent(goBack);
  useEffect(
    () => (isFocused ? backButton.subscribe(handleBackButton) : undefined),
    [backButton, isFocused],
  );

  return goBack;
}
