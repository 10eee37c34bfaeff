import { selectTopFavorite } from '../../../../src/bookmarks/bookmarkSelectors';
import type { Bookmark } from '../../../../src/bookmarks/bookmarksSlice';
import { selectSettings } from '../../../../src/settings/settingsSelectors';
import type { RootState } from '../../../../src/store/createStore';

/** The bookmark that the complication shows and opens, or null for the app itself. */
export function selectComplicationFavorite(state: RootState): Bookmark | null {
  return selectSettings(state).complicationTarget === 'topFavorite'
    ? selectTopFavorite(state)
    : null;
}
