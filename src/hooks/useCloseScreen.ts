import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns the function that pops the calling screen, and tells whether it did.
 * A screen still receives taps during its closing transition, when `goBack`
 * would pop the screen below it.
 */
export function useCloseScreen(): () => boolean {
  const navigation = useNavigation();
  return useCallback(() => {
    const isOpen = navigation.isFocused();
    if (isOpen) {
      navigation.goBack();
    }
    return isOpen;
  }, [navigation]);
}
