import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useWatchServices } from '../../../../src/services/ServicesContext';

/**
 * Calls `scrollBy` for each turn of the crown or bezel, unless `isEnabled` is
 * false or another screen covers this one. `distance` is in dp.
 */
export function useRotaryScroll(
  scrollBy: (distance: number) => void,
  isEnabled = true,
): void {
  const { rotaryInput } = useWatchServices();
  // Undefined on the recovery screen, which renders outside the navigator.
  const navigation = useContext(NavigationContext);

  const handleRotation = useEffectEvent((distance: number) => {
    if (isEnabled && (navigation?.isFocused() ?? true)) {
      scrollBy(distance);
    }
  });
  useEffect(() => rotaryInput.subscribe(handleRotation), [rotaryInput]);
}
