import type { RootState } from '../store/createStore';
import { getSearchProvider, type SearchProvider } from '../url/searchProviders';
import { DEFAULT_SETTINGS, SETTINGS_ID, type Settings } from './settingsSlice';

export function selectSettings(state: RootState): Settings {
  const record = state.settings.get(SETTINGS_ID)?.record;
  return record && 'keyboard' in record ? record : DEFAULT_SETTINGS;
}

export function selectSearchProvider(state: RootState): SearchProvider {
  return getSearchProvider(selectSettings(state).searchProviderId);
}
