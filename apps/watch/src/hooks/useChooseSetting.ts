import { useAppDispatch } from '../../../../src/hooks/useStore';
import type { Settings } from '../../../../src/settings/settingsSlice';
import { updateSettings } from '../../../../src/settings/updateSettings';
import { useWatchNavigation } from '../navigation/routes';

/** Returns the function that saves a picker's choice and closes the picker. */
export function useChooseSetting(): (changes: Partial<Settings>) => void {
  const dispatch = useAppDispatch();
  const navigation = useWatchNavigation();
  return changes => {
    // A second tap during the closing transition would pop another screen.
    if (navigation.isFocused()) {
      dispatch(updateSettings(changes));
      navigation.goBack();
    }
  };
}
