import { useCloseScreen } from './useCloseScreen';
import { useAppDispatch } from './useStore';
import type { Settings } from '../settings/settingsSlice';
import { updateSettings } from '../settings/updateSettings';

/** Returns the function that saves a picker's choice and closes the picker. */
export function useChooseSetting(): (changes: Partial<Settings>) => void {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();

  return changes => {
    if (closeScreen()) {
      dispatch(updateSettings(changes));
    }
  };
}
