import type { AppThunk } from '../store/createStore';
import { getUserEditTime } from '../store/versioning';
import { selectSettings } from './settingsSelectors';
import { SETTINGS_ID, settingsSlice, type Settings } from './settingsSlice';

export function updateSettings(
  changes: Partial<Omit<Settings, 'updatedAt'>>,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { persistState }) => {
    const settings = selectSettings(getState());
    const updatedAt = getUserEditTime(settings);
    dispatch(
      settingsSlice.editRecords({
        [SETTINGS_ID]: { ...settings, ...changes, updatedAt },
      }),
    );
    return persistState();
  };
}
